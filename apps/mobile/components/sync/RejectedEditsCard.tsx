import type { RejectedEdit } from "@coach/sync";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { Button } from "@/components/ui/Button";
import { ButtonPair } from "@/components/ui/ButtonPair";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { useServerAction } from "@/hooks/sync/useServerAction";
import { useWording } from "@/hooks/sync/useWording";
import { useCanEdit } from "@/hooks/useTeam";
import type { TextKey } from "@/lib/i18n";
import { nameRecord } from "@/lib/sync/describeEdits";
import { confirm } from "@/services/dialog";
import { syncEngine } from "@/services/sync/engine";
import { dropUploads, retryUploads } from "@/services/sync/uploads";
import { useAppSelector } from "@/store/hooks";
import { selectUploads, type Upload } from "@/store/slices/sync";

const MOST_SHOWN = 20;
const EXPLAINED = ["too_large", "clock", "forbidden", "quota_exceeded"] as const;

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

  async function discard(title: string, chosen: RejectedEdit[], uploads: Upload[]): Promise<void> {
    const lines = [
      chosen.length > 0 && t("sync.rejected.discardEdit"),
      uploads.length > 0 && t("sync.rejected.discardPicture"),
    ];
    const message = lines.filter(Boolean).join("\n\n");
    if (!(await confirm({ title, message, confirmLabel: t("sync.rejected.discard"), destructive: true }))) return;
    await run(async () => {
      if (chosen.length > 0) await syncEngine().discardRejected(teamId, chosen);
      await dropUploads(uploads.map(({ mediaId }) => mediaId));
    });
  }

  function discardButton(name: string, chosen: RejectedEdit[], uploads: Upload[]): ReactElement {
    const label = t("sync.rejected.discardOne", { name });
    return <IconButton icon="trash-outline" label={label} onPress={() => discard(label, chosen, uploads)} />;
  }

  return (
    <Card list style={{ paddingBottom: 16 }}>
      <SectionTitle title={t("sync.rejected.title")} aside={wording.format.number(count)} />
      {edits.slice(0, MOST_SHOWN).map((edit) => (
        <ListRow
          key={`${edit.type} ${edit.id}`}
          title={nameRecord(wording, edit)}
          subtitle={t(`sync.rejected.${EXPLAINED.find((code) => code === edit.code) ?? "other"}`)}
          trailing={discardButton(nameRecord(wording, edit), [edit], [])}
        />
      ))}
      {pictures.slice(0, MOST_SHOWN).map((upload) => (
        <ListRow
          key={upload.mediaId}
          title={t("sync.rejected.picture")}
          subtitle={t(`account.errors.${upload.refused}` as TextKey)}
          trailing={discardButton(t("sync.rejected.picture"), [], [upload])}
        />
      ))}
      <ButtonPair>
        {count > 1 && (
          <Button
            label={t("sync.rejected.discardAll")}
            variant="neutral"
            size="small"
            onPress={() => discard(t("sync.rejected.discardAll"), edits, pictures)}
          />
        )}
        {canEdit && (
          <Button
            label={t("sync.rejected.resend")}
            variant="soft"
            size="small"
            onPress={() => run(() => Promise.all([syncEngine().resendRejected(teamId), retryUploads()]))}
          />
        )}
      </ButtonPair>
    </Card>
  );
}
