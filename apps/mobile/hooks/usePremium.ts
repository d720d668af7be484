import { useAppSelector } from "@/store/hooks";

/** The one gate for the AI assistant, Club Overview and the templates beyond ten. */
export function usePremium(): boolean {
  return useAppSelector((state) => state.device.premium);
}
