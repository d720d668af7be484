import { useEffect, useState } from "react";

export const SETTLE_MS = 60;

/** A value once it has stood still for a moment, and nothing before that. For work that must not delay a tap. */
export function useSettled<Value>(value: Value): Value | undefined {
  const [settled, setSettled] = useState<Value>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
