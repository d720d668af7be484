import { REPORT_REASONS, type ReportReason } from "@coach/domain/api";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Sheet } from "@/components/ui/Sheet";
import { useServerAction } from "@/hooks/sync/useServerAction";
import { goBack } from "@/navigation/actions";
import { hideAuthorOf, reportDrill } from "@/services/community/requests";
import { showToast } from "@/services/toast";

interface ReportSheetProps {
  drillId: string;
  open: boolean;
  onClose(): void;
}

/** Either action takes the drill out of the coach's sight, and so leaves its screen. */
export function ReportSheet({ drillId, open, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { busy, run } = useServerAction();
  const [reason, setReason] = useState<ReportReason>();

  const act = async (action: () => Promise<void>, thanks: string): Promise<void> => {
    if (!(await run(action))) return;
    showToast(thanks);
    if (navigation.isFocused()) goBack();
  };

  return (
    <Sheet title={t("community.report.title")} open={open} onClose={onClose}>
      <ChipGroup
        label={t("community.report.reason")}
        hint={t("community.report.hint")}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`community.report.reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      <Button
        icon="flag-outline"
        label={t("community.report.send")}
        disabled={!reason || busy}
        onPress={() => reason && act(() => reportDrill(drillId, reason), t("community.report.sent"))}
      />
      <Button
        variant="neutral"
        icon="eye-off-outline"
        label={t("community.report.hideAuthor")}
        disabled={busy}
        onPress={() => act(() => hideAuthorOf(drillId), t("community.report.authorHidden"))}
      />
    </Sheet>
  );
}
