import type { Format } from "@/lib/format";
import { useAppSelector } from "@/store/hooks";
import { selectFormat } from "@/store/slices/settings";

export function useFormat(): Format {
  return useAppSelector(selectFormat);
}
