import { scheduleColumns, squadColumns } from "@coach/exchange/import";
import { type Column, type ImportedItem, SCHEDULE_FIELDS, SQUAD_FIELDS } from "@coach/exchange/model";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { type ImportKind, useImportPlan } from "@/hooks/exchange/useImportPlan";
import type { OpenedSource } from "@/hooks/exchange/useImportSource";
import { useToday } from "@/hooks/useClock";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { openTab } from "@/navigation/actions";
import { confirm } from "@/services/dialog";
import { save } from "@/store/save";
import { ColumnsSheet } from "./ColumnsSheet";
import { CorrectionSheet } from "./CorrectionSheet";
import { MendSheet } from "./MendSheet";
import { PreviewList } from "./PreviewList";
import { isUnread } from "./previewLines";
import { QuestionCard } from "./QuestionCard";

interface ImportReviewProps {
  kind: ImportKind;
  opened: OpenedSource;
  onClose(): void;
}

/** From an opened file to the import: its questions, then the preview. */
export function ImportReview({ kind, opened, onClose }: ImportReviewProps): ReactElement {
  const { t } = useTranslation();
  const plan = useImportPlan(kind, opened);
  const { answers, question, problem } = plan;
  const today = useToday();
  const leave = useLeaveGuard(plan.hasCorrections);
  const [showsColumns, setShowsColumns] = useState(false);
  const [correcting, setCorrecting] = useState<ImportedItem>();
  const [mendedLine, setMendedLine] = useState<number>();
  const mending = plan.skipped.find((row) => row.line === mendedLine && isUnread(row));
  const columns = (): Column[] => (kind === "squad" ? squadColumns : scheduleColumns)(opened.source, answers);
  const [saving, setSaving] = useState(false);
  const ticked = plan.rows.filter(plan.isTicked);
  const showsPreview = !question && !problem;

  async function importTicked(): Promise<void> {
    setSaving(true);
    const edits = ticked.flatMap((row) => row.edits);
    const saved = await save(edits, { undoable: t("exchange.preview.imported", { count: ticked.length }) });
    // The calendar opens where there is something new to see.
    const days = ticked.flatMap(({ item }) =>
      item.kind === "player" ? [] : item.kind === "break" ? item.start : item.day,
    );
    const day = days.find((one) => one >= today) ?? days.at(-1);
    if (saved) leave(() => (day ? openTab("Calendar", { day }) : openTab("Squad")));
    else setSaving(false);
  }

  async function startOver(): Promise<void> {
    const question = {
      title: t("common.discard.title"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.keep"),
    };
    if (!plan.hasCorrections || (await confirm(question))) onClose();
  }

  const { fields, ...answered } = answers;
  // A sheet that has closed because its row now reads must not open again when other columns are chosen.
  if (mendedLine !== undefined && !mending) setMendedLine(undefined);
  const tools = (
    <Row gap={6} wrap>
      <Chip icon="swap-horizontal" label={t("exchange.import.startOver")} onPress={startOver} />
      {opened.source.kind === "table" && question?.about !== "sheet" && (
        <Chip icon="grid-outline" label={t("exchange.columns.title")} onPress={() => setShowsColumns(true)} />
      )}
      {Object.keys(answered).length > 0 && (
        <Chip
          icon="help-circle-outline"
          label={t("exchange.import.answerAgain")}
          onPress={() => plan.setAnswers(answered.sheet ? {} : { fields })}
        />
      )}
    </Row>
  );
  const footer = (
    <Button
      size="large"
      label={ticked.length > 0 ? t("exchange.preview.import", { count: ticked.length }) : t("exchange.preview.nothing")}
      disabled={ticked.length === 0}
      busy={saving}
      onPress={importTicked}
    />
  );

  return (
    <Screen
      title={t(showsPreview ? "exchange.preview.title" : "exchange.import.title")}
      subtitle={opened.fileName ?? t("exchange.import.pasted")}
      scroll={!showsPreview}
      footer={showsPreview ? footer : undefined}
    >
      {problem && <Banner tone="danger" icon="alert-circle-outline" text={t(`exchange.problem.${problem}`)} />}
      {question && (
        <QuestionCard
          key={question.about}
          question={question}
          onAnswer={(answer) => plan.setAnswers({ ...answers, ...answer })}
        />
      )}
      {showsPreview ? (
        <PreviewList plan={plan} header={tools} onCorrect={setCorrecting} onMend={setMendedLine} />
      ) : (
        tools
      )}
      {showsColumns && (
        <ColumnsSheet
          columns={columns()}
          fields={kind === "squad" ? SQUAD_FIELDS : SCHEDULE_FIELDS}
          onChange={(next) => plan.setAnswers({ ...answers, fields: next })}
          onClose={() => setShowsColumns(false)}
        />
      )}
      {mending && (
        <MendSheet
          row={mending}
          columns={columns()}
          onSave={(mend) => plan.mend(mending.line, mend)}
          onClose={() => setMendedLine(undefined)}
        />
      )}
      {correcting && (
        <CorrectionSheet item={correcting} onSave={plan.correct} onClose={() => setCorrecting(undefined)} />
      )}
    </Screen>
  );
}
