import { currentSeason } from "@coach/domain/seasons";
import { planSchedule, planSquad, readSchedule, readSquad } from "@coach/exchange/import";
import {
  type Answers,
  ImportError,
  type ImportedItem,
  type ImportProblem,
  type Mend,
  type Plan,
  type PlanRow,
  type Reading,
} from "@coach/exchange/model";
import { useMemo, useState } from "react";
import { useToday } from "@/hooks/useClock";
import { useRecords, useTeam } from "@/hooks/useTeam";
import type { OpenedSource } from "./useImportSource";

export type ImportKind = "schedule" | "squad";

export interface ImportPlan extends Plan, Omit<Reading<ImportedItem>, "items"> {
  problem?: ImportProblem;
  answers: Answers;
  /** Reads the file again, so ticks and corrections start anew. */
  setAnswers(answers: Answers): void;
  isTicked(row: PlanRow): boolean;
  tick(rows: PlanRow[], ticked: boolean): void;
  correct(item: ImportedItem): void;
  /** Reads a row again as the coach has put it right. */
  mend(line: number, mend: Mend): void;
  hasCorrections: boolean;
}

type Corrections = Record<string, ImportedItem>;

function corrected<Item extends ImportedItem>(read: Item, corrections: Corrections): Item {
  const item = (corrections[read.ref] ?? read) as Item;
  if (item.kind !== "series") return item;
  const occurrences = item.occurrences.map((own) => ({
    ...own,
    event: own.event && corrected(own.event, corrections),
  }));
  return { ...item, occurrences };
}

/** What importing an opened file would do, given the coach's answers, ticks and corrections. */
export function useImportPlan(kind: ImportKind, { source, deleted }: OpenedSource): ImportPlan {
  const team = useTeam();
  const records = useRecords();
  const today = useToday();
  const [answers, setAnswers] = useState<Answers>({});
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const [corrections, setCorrections] = useState<Corrections>({});
  const [mends, setMends] = useState<Answers["mends"]>();
  const { name: ownName, timeZone } = team;
  const seasonStart = currentSeason(records).start;

  const reading = useMemo((): Reading<ImportedItem> & { problem?: ImportProblem } => {
    try {
      const read = kind === "squad" ? readSquad : readSchedule;
      return read(source, { ...answers, mends, ownName, timeZone, today, seasonStart });
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      return { items: [], skipped: [], problem: error.code };
    }
  }, [kind, source, answers, mends, ownName, timeZone, today, seasonStart]);

  // Made from the live records, so that what sync brings during the preview is taken into account.
  const plan = useMemo(() => {
    const items = reading.items.map((item) => corrected(item, corrections));
    const context = { team, records, today, ...deleted };
    if (kind === "squad")
      return planSquad(
        items.filter((item) => item.kind === "player"),
        context,
      );
    return planSchedule(
      items.filter((item) => item.kind !== "player"),
      context,
    );
  }, [kind, reading, corrections, team, records, deleted, today]);

  // A file of which everything was deleted is an import that was undone, and is now being tried again.
  const wasUndone = plan.rows.length > 1 && plan.rows.every(({ note }) => note === "deleted");
  return {
    ...reading,
    ...plan,
    rows: wasUndone ? plan.rows.map((row) => ({ ...row, note: undefined })) : plan.rows,
    answers,
    setAnswers(next) {
      setAnswers(next);
      setTicks({});
      setCorrections({});
      if (next.sheet !== answers.sheet) setMends(undefined);
    },
    isTicked: ({ item, state, note }) => state !== "unchanged" && (ticks[item.ref] ?? note !== "deleted"),
    tick: (rows, ticked) => setTicks({ ...ticks, ...Object.fromEntries(rows.map(({ item }) => [item.ref, ticked])) }),
    correct: (item) => setCorrections({ ...corrections, [item.ref]: item }),
    mend: (line, mend) => setMends({ ...mends, [line]: mend }),
    hasCorrections: Object.keys({ ...corrections, ...mends }).length > 0,
  };
}
