import { wallClockAt } from "@coach/domain";
import { BackupError, MAX_BACKUP_BYTES, NewerFormatError } from "@coach/sync";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useFormat } from "@/hooks/useFormat";
import { i18n } from "@/lib/i18n";
import { goHome } from "@/navigation/actions";
import { confirm } from "@/services/dialog";
import { pickFile } from "@/services/files";
import { exportBackup, importBackup, openBackup } from "@/services/sync/backup";
import { deviceTimeZone } from "@/services/timeZone";
import { showToast } from "@/services/toast";
import { useAppSelector } from "@/store/hooks";
import { selectTeams } from "@/store/selectors";

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const hasTeams = useAppSelector((state) => selectTeams(state).length > 0);
  const [busy, setBusy] = useState<"export" | "import">();
  const [failure, setFailure] = useState<string>();

  async function attempt(job: "export" | "import", work: () => Promise<void>): Promise<void> {
    setFailure(undefined);
    setBusy(job);
    try {
      await work();
    } catch (error) {
      const code =
        error instanceof BackupError ? error.code : error instanceof NewerFormatError ? "newerFormat" : "failed";
      setFailure(t(`sync.backup.errors.${code}`, { megabytes: MAX_BACKUP_BYTES / 2 ** 20 }));
    } finally {
      setBusy(undefined);
    }
  }

  async function chooseAndImport(): Promise<void> {
    // Not every browser reports a closed picker, so the button is not busy while it is open.
    const file = await pickFile().catch(() => setFailure(t("sync.backup.errors.unreadable")));
    if (!file) return;
    await attempt("import", async () => {
      const backup = await openBackup(file);
      const names = Object.values(backup.teams).flatMap((records) =>
        records.flatMap(({ type, data }) => (type === "team" && typeof data.name === "string" ? data.name : [])),
      );
      const day = wallClockAt(Date.parse(backup.exportedAt), deviceTimeZone()).slice(0, 10);
      const agreed = await confirm({
        title: t("sync.backup.question", { date: format.day(day, "date") }),
        message: t("sync.backup.contents", { teams: names.join(", "), pictures: Object.keys(backup.media).length }),
        confirmLabel: t("sync.backup.confirm"),
      });
      if (!agreed) return;
      const changed = await importBackup(backup);
      // The backup may have changed the language.
      showToast(i18n.t(changed ? "sync.backup.imported" : "sync.backup.nothingNew"));
      if (changed) goHome();
    });
  }

  return (
    <Screen title={t("sync.backup.title")}>
      {failure && <Banner tone="danger" icon="alert-circle-outline" text={failure} />}
      {hasTeams && (
        <Card>
          <Text variant="heading">{t("sync.backup.exportTitle")}</Text>
          <Text color="secondary">{t("sync.backup.exportHint")}</Text>
          <Button
            label={t("sync.backup.export")}
            icon="share-outline"
            busy={busy === "export"}
            onPress={() => attempt("export", exportBackup)}
          />
        </Card>
      )}
      <Card>
        <Text variant="heading">{t("sync.backup.importTitle")}</Text>
        <Text color="secondary">{t("sync.backup.importHint")}</Text>
        <Button
          label={t("sync.backup.import")}
          icon="folder-open-outline"
          variant={hasTeams ? "soft" : "primary"}
          busy={busy === "import"}
          onPress={chooseAndImport}
        />
      </Card>
    </Screen>
  );
}
