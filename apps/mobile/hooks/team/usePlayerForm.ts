import { changedFields, type Player, playerSchema, setRecord } from "@coach/domain";
import { hasConsent } from "@coach/domain/squad";
import { useState } from "react";
import { z } from "zod";
import { type AppForm, useAppForm } from "@/hooks/useAppForm";
import { useRecords, useTeam } from "@/hooks/useTeam";
import { optionalDay, optionalText } from "@/lib/formFields";
import { newId } from "@/services/ids";
import { store } from "@/store";
import { save } from "@/store/save";
import { selectToday } from "@/store/selectors";

const rating = z.number();
const schema = playerSchema
  .pick({ position: true, photoUri: true })
  .extend({
    firstName: optionalText(60),
    lastName: optionalText(60),
    number: z
      .string()
      .trim()
      .regex(/^\d{0,3}$/, "squad.errors.number")
      .transform((text) => (text ? Number(text) : undefined)),
    birthdate: optionalDay.refine((day) => !day || day <= selectToday(store.getState()), "squad.errors.future"),
    leftOn: optionalDay,
    skill: rating,
    skills: z.object({ pace: rating, technique: rating, passing: rating, fitness: rating, mentality: rating }),
    consent: z.boolean(),
  })
  .refine(({ firstName, lastName }) => firstName || lastName, {
    path: ["firstName"],
    error: "common.errors.required",
    when: () => true,
  });

type Typed = z.input<typeof schema>;
type Checked = z.output<typeof schema>;
export type PlayerForm = AppForm<Typed, Checked> & { saveThen(next: (saved: Checked) => void): () => Promise<void> };

const NEW_PLAYER = playerSchema.parse({ firstName: "" });

export function usePlayerForm(player: Player | undefined): PlayerForm {
  const team = useTeam();
  const records = useRecords();
  const [before] = useState(() => ({
    ...(player ?? NEW_PLAYER),
    consent: player ? hasConsent(records, player.id) : false,
  }));
  const form = useAppForm(schema, {
    firstName: before.firstName,
    lastName: before.lastName,
    number: before.number?.toString() ?? "",
    position: before.position,
    photoUri: before.photoUri,
    birthdate: before.birthdate ?? "",
    leftOn: before.leftOn ?? "",
    skill: before.skill,
    skills: before.skills,
    consent: before.consent,
  });
  return {
    ...form,
    saveThen: (next) =>
      form.submit(async (values) => {
        const { consent, ...fields } = values;
        const id = player?.id ?? newId();
        const edits = [
          setRecord(team.id, "player", id, player ? changedFields<typeof fields>(before, fields) : fields),
        ];
        if (consent !== before.consent) edits.push(setRecord(team.id, "consent", id, { given: consent }));
        if (await save(edits)) next(values);
      }),
  };
}
