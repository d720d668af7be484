import type { RejectedEdit } from "@coach/sync";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { useServerAction } from "@/hooks/sync/useServerAction";
import { useWording } from "@/hooks/sync/useWording";
import { useCanEdit } from "@/hooks/useTeam";
import type { TextKey } from "@/lib/i18n";
import { nameRecord } from "@/lib/sync/describeEdits";
import { syncEngine } from "@/services/sync/engine";
import { retryUploads } from "@/services/sync/uploads";
import { useAppSelector } from "@/store/hooks";
import { selectUploads } from "@/store/slices/sync";

const MOST_SHOWN = 20;
const EXPLAINED = ["too_large", "clock", "forbidden"] as const;

/** The edits and pictures that the server refused. */
export function RejectedEditsCard({ teamId, edits }: { teamId: string; edits: RejectedEdit[] }): ReactElement | null {
  const { t } = useTranslation();
  const wording = useWording(teamId);
  const canEdit = useCanEdit(teamId);
  const { run } = useServerAction();
  const pictures = useAppSelector(
    (state) => selectUploads(state, teamId).filter(({ refused }) => refused),
    shallowEqual,
  );
  const count = edits.length + pictures.length;
  if (count === 0) return null;

  return (
    <Card list style={{ paddingBottom: 16 }}>
      <SectionTitle title={t("sync.rejected.title")} aside={wording.format.number(count)} />
      {edits.slice(0, MOST_SHOWN).map((edit) => (
        <ListRow
          key={`${edit.type} ${edit.id}`}
          title={nameRecord(wording, edit)}
          subtitle={t(`sync.rejected.${EXPLAINED.find((code) => code === edit.code) ?? "other"}`)}
        />
      ))}
      {pictures.slice(0, MOST_SHOWN).map(({ mediaId, refused }) => (
        <ListRow
          key={mediaId}
          title={t("sync.rejected.picture")}
          subtitle={t(`account.errors.${refused}` as TextKey)}
        />
      ))}
      {canEdit && (
        <Button
          label={t("sync.rejected.resend")}
          variant="soft"
          size="small"
          onPress={() => run(() => Promise.all([syncEngine().resendRejected(teamId), retryUploads()]))}
        />
      )}
    </Card>
  );
}
