import { readNotes } from "@coach/content/assistant/notes";
import type { TeamRecords } from "@coach/domain";
import { ADVICE_KINDS, ADVICE_LIMITS } from "@coach/domain/api";
import type { CalendarEvent } from "@coach/domain/calendar";
import { analysisOf } from "@coach/domain/match";
import { notesOn } from "@coach/domain/training";
import { useEffect, useMemo, useRef } from "react";
import { z } from "zod";
import { type AppForm, useAppForm } from "@/hooks/useAppForm";
import { useRecords } from "@/hooks/useTeam";

const typed = (field: keyof typeof ADVICE_LIMITS): z.ZodString =>
  z.string().trim().max(ADVICE_LIMITS[field], "common.errors.tooLong");

const questionSchema = z.object({
  kind: z.enum(ADVICE_KINDS),
  opponent: typed("opponent"),
  formation: typed("formation"),
  ownFormation: typed("ownFormation"),
  strengths: typed("strengths"),
  weaknesses: typed("weaknesses"),
});
export type Question = z.infer<typeof questionSchema>;

export const QUESTION_TEXTS = ["opponent", "formation", "strengths", "weaknesses", "ownFormation"] as const;

export function isRemarks(name: keyof Question): boolean {
  return name === "strengths" || name === "weaknesses";
}

interface QuestionForm extends AppForm<Question, Question> {
  /** Whether strengths or weaknesses were typed that are neither in the notes nor in this question. */
  hasRemarksBeyond(asked: Question | undefined): boolean;
}

function knownOf(records: TeamRecords, match?: CalendarEvent): Omit<Question, "kind"> {
  const plan = match && records.matchPlan[match.id];
  const opponent = match?.opponent ?? "";
  const notes = [match && analysisOf(records, match.id), ...notesOn(records, opponent).map(({ text }) => text)];
  return { opponent, ownFormation: plan?.formation ?? "", ...readNotes(notes.join("\n")) };
}

/**
 * Follows what the match plan and the scouting notes know, since a note may be saved just after the screen opens.
 * What the coach has typed stays, except that another match brings its own opponent and formations.
 */
export function useQuestionForm(match: CalendarEvent | undefined): QuestionForm {
  const records = useRecords();
  const known = useMemo(() => knownOf(records, match), [records, match]);
  const question = useAppForm<Question, Question>(questionSchema, { kind: "tactics", ...known });
  const { getValues, setValue } = question.form;
  const matchId = match?.id;
  const last = useRef({ known, matchId });
  useEffect(() => {
    for (const name of QUESTION_TEXTS) {
      const isUntouched = getValues(name) === last.current.known[name];
      const isOutdated = matchId !== last.current.matchId && !(isRemarks(name) && getValues(name));
      if ((isUntouched || isOutdated) && getValues(name) !== known[name]) setValue(name, known[name]);
    }
    last.current = { known, matchId };
  }, [known, matchId, getValues, setValue]);
  const hasRemarksBeyond: QuestionForm["hasRemarksBeyond"] = (asked) =>
    QUESTION_TEXTS.filter(isRemarks).some(
      (name) => !["", known[name], asked?.[name]].includes(question.values[name].trim()),
    );
  return { ...question, hasRemarksBeyond };
}
