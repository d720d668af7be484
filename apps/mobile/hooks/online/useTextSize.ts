import { usePreference } from "@/hooks/usePreference";

/** One size for books and articles. */
export function useTextSize(): [number, (size: number) => void] {
  return usePreference<number>("reading.textSize", 17);
}
