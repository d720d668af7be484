import { ageOf, type Diagram, DRILL_ROLES, FOCUS_AREAS, PERSONAL, setRecord } from "@coach/domain";
import { COMMUNITY_LIMITS } from "@coach/domain/api";
import { type Drill, type DrillShape, quickDiagram, shapeDiagram } from "@coach/domain/training";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { type AppForm, useAppForm } from "@/hooks/useAppForm";
import { newId } from "@/services/ids";
import { store } from "@/store";
import { save } from "@/store/save";
import { selectCanEdit, selectRecords, selectTeams } from "@/store/selectors";

export const BUILDERS = ["field", "template", "quick"] as const;
type Builder = (typeof BUILDERS)[number];

const count = z.number();
const schema = z.object({
  title: z
    .string()
    .trim()
    .min(1, "common.errors.required")
    .max(COMMUNITY_LIMITS.titleLength, "drills.creator.titleTooLong"),
  description: z.string().trim().max(COMMUNITY_LIMITS.descriptionLength, "drills.creator.descriptionTooLong"),
  focus: z.enum(FOCUS_AREAS),
  role: z.enum(DRILL_ROLES),
  minPlayers: count,
  maxPlayers: count,
  minAge: count,
  maxAge: count,
  durationMin: count,
});
/** A copy may start with a title that is too long to save. */
const anyTexts = schema.extend({ title: z.string(), description: z.string() });
type Values = z.infer<typeof schema>;

const NEW_DRILL: Values = {
  title: "",
  description: "",
  focus: "circulation",
  role: "main",
  minPlayers: 8,
  maxPlayers: 16,
  minAge: ageOf("U6"),
  maxAge: ageOf("adult"),
  durationMin: 15,
};

export interface DrillForm extends AppForm<Values, Values> {
  builder: Builder;
  shape: DrillShape;
  /** The chosen builder's drawing, which is the one that is saved. */
  diagram: Diagram;
  chooseBuilder(builder: Builder): void;
  chooseShape(shape: DrillShape): void;
  draw(diagram: Diagram): void;
  saveThen(next: (drillId: string) => void): () => Promise<void>;
}

/** An edit must reach the staff of every team whose sessions use the drill, whichever team is active. */
function teamsWithCopyOf(drillId: string): string[] {
  const state = store.getState();
  return selectTeams(state)
    .map(({ id }) => id)
    .filter((teamId) => selectCanEdit(state, teamId) && selectRecords(state, teamId).drill[drillId]);
}

/** Edits `original` in place if it is the coach's own, and otherwise makes a new drill that starts from it. */
export function useDrillForm(original: Drill | undefined, own: boolean): DrillForm {
  const { t } = useTranslation();
  const [start] = useState(original);
  const form = useAppForm(schema, start ? anyTexts.parse(start) : NEW_DRILL);
  const { values, field } = form;
  const [builder, setBuilder] = useState<Builder>("field");
  const [shape, setShape] = useState<DrillShape>("rondo");
  const [drawn, draw] = useState<Diagram>();
  const onField = drawn ?? start?.diagram;

  const diagram = useMemo((): Diagram => {
    if (builder === "template") return shapeDiagram(shape, values.minPlayers);
    if (builder === "quick") return quickDiagram(`${values.title}\n${values.description}`, values.minPlayers);
    return onField ?? { pitch: "grid", items: [] };
  }, [builder, shape, onField, values.title, values.description, values.minPlayers]);

  /** A shape's words replace only what is empty or another shape's. */
  const offerWords = (from: DrillShape, to: DrillShape | undefined): void => {
    for (const [name, key] of [
      ["title", "title"],
      ["description", "text"],
    ] as const) {
      if (["", t(`drills.shapes.${from}.${key}`)].includes(values[name])) {
        field(name).onChange(to ? t(`drills.shapes.${to}.${key}`) : "");
      }
    }
  };

  return {
    ...form,
    dirty: form.dirty || drawn !== undefined,
    builder,
    shape,
    diagram,
    draw,
    chooseBuilder: (next) => {
      // An empty field takes over the drawing, so that a template can be adjusted by hand.
      if (next === "field" && builder !== "field" && !onField?.items.length) draw(diagram);
      if (next === "template") offerWords(shape, shape);
      if (next === "quick") offerWords(shape, undefined);
      setBuilder(next);
    },
    chooseShape: (next) => {
      offerWords(shape, next);
      setShape(next);
    },
    saveThen: (next) =>
      form.submit(async (checked) => {
        const id = own && start ? start.id : newId();
        const kept = checked.durationMin === start?.durationMin ? start : undefined;
        const source = own && start ? start.source : "mine";
        const fields = { ...checked, diagram, source, shortestMin: kept?.shortestMin, longestMin: kept?.longestMin };
        const owners = [PERSONAL, ...teamsWithCopyOf(id)];
        if (await save(owners.map((owner) => setRecord(owner, "drill", id, fields)))) next(id);
      }),
  };
}
