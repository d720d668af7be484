import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/useFormat";
import { useRecords } from "@/hooks/useTeam";
import type { Wording } from "@/lib/sync/describeEdits";

export function useWording(teamId: string): Wording {
  return { t: useTranslation().t, format: useFormat(), records: useRecords(teamId) };
}
