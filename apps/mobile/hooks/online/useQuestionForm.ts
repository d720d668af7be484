import type { TeamRecords } from "@coach/domain";
import { ADVICE_KINDS, ADVICE_LIMITS } from "@coach/domain/api";
import type { CalendarEvent } from "@coach/domain/calendar";
import { analysisOf } from "@coach/domain/match";
import { notesOn } from "@coach/domain/training";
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
type Question = z.infer<typeof questionSchema>;

/** Three lines or more, since "2-1" in a note is a score. */
const FORMATION = /\b[1-5](-[1-5]){2,4}\b/;

function knownOf(
  records: TeamRecords,
  match?: CalendarEvent,
): Pick<Question, "opponent" | "formation" | "ownFormation"> {
  const plan = match && records.matchPlan[match.id];
  const opponent = match?.opponent ?? "";
  const notes = [match && analysisOf(records, match.id), ...notesOn(records, opponent).map(({ text }) => text)].join(
    "\n",
  );
  return { opponent, formation: FORMATION.exec(notes)?.[0] ?? "", ownFormation: plan?.formation ?? "" };
}

/** Starts with what the match plan and the scouting notes know. `fillFrom` does the same for another match. */
export function useQuestionForm(
  match: CalendarEvent | undefined,
): AppForm<Question, Question> & { fillFrom(match: CalendarEvent | undefined): void } {
  const records = useRecords();
  const form = useAppForm<Question, Question>(questionSchema, {
    kind: "tactics",
    strengths: "",
    weaknesses: "",
    ...knownOf(records, match),
  });
  return { ...form, fillFrom: (other) => form.form.reset({ ...form.values, ...knownOf(records, other) }) };
}
