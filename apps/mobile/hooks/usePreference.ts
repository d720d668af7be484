import { useCallback } from "react";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { preferenceChanged } from "@/store/slices/settings";

/** A small choice that this device remembers, such as `studio.lastStyle`. */
export function usePreference<Value>(key: string, fallback: Value): [Value, (value: Value) => void] {
  const dispatch = useAppDispatch();
  const stored = useAppSelector((state) => state.settings.preferences[key]) as Value | undefined;
  const change = useCallback((value: Value) => void dispatch(preferenceChanged({ key, value })), [dispatch, key]);
  return [stored ?? fallback, change];
}
