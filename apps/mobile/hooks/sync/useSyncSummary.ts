import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { type SyncSummary, summarize } from "@/lib/sync/summary";
import { useAppSelector } from "@/store/hooks";
import { selectActiveTeam } from "@/store/selectors";
import { selectTeamStatus, selectUploads } from "@/store/slices/sync";

/** Of the active team by default. */
export function useSyncSummary(teamId?: string): SyncSummary {
  const { t } = useTranslation();
  const id = useAppSelector((state) => teamId ?? selectActiveTeam(state)?.id ?? "");
  const status = useAppSelector((state) => selectTeamStatus(state, id));
  const uploads = useAppSelector((state) => selectUploads(state, id), shallowEqual);
  return summarize(status, uploads, t);
}
