import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { SquadAnalysis } from "@/components/club/lab/SquadAnalysis";
import { TransferList } from "@/components/club/lab/TransferList";
import { type TransferDraft, TransferSheet } from "@/components/club/lab/TransferSheet";
import { Screen } from "@/components/ui/Screen";
import { useSeason } from "@/hooks/club/useSeason";
import { useCanEdit, useTeam } from "@/hooks/useTeam";
import { joinFacts } from "@/services/calendar/eventTexts";

export function LabScreen(): ReactElement {
  const { t } = useTranslation();
  const team = useTeam();
  const canEdit = useCanEdit();
  const { label } = useSeason();
  const [draft, setDraft] = useState<TransferDraft>();

  return (
    <Screen title={t("lab.title")} subtitle={joinFacts([team.name, label])}>
      <SquadAnalysis onScout={(position) => setDraft({ position })} />
      {/* The server sends a viewer no transfers. */}
      {canEdit && <TransferList onEdit={setDraft} />}
      {draft && <TransferSheet {...draft} onDone={() => setDraft(undefined)} />}
    </Screen>
  );
}
