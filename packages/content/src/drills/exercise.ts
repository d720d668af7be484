import type { BuiltinDrill, DrillRole, Focus, Language, Translated } from "@coach/domain";
import { drawSketch, readSketch, type Sketch } from "./sketch";

type Wording = readonly [en: string, de: string];
type Span = readonly [least: number, most: number];

/** It builds on the exercise itself and not on the step before, so a session can use any one alone. */
interface Progression extends Translated<readonly [title: string, change: string]> {
  /** What changes in the exercise's diagram, in the notation of `sketch.ts`. */
  redraw?: string;
  minAge?: number;
  minPlayers?: number;
}

export interface Exercise {
  /** Saved sessions refer to it, and to the order of the progressions: never change either. */
  id: string;
  role: DrillRole;
  focus: Focus;
  vertical?: true;
  ages: Span;
  players: Span;
  minutes: readonly [shortest: number, usual: number, longest: number];
  title: Wording;
  setUp: Wording;
  rules: Wording;
  coaching: Wording;
  /** In the notation of `sketch.ts`. */
  diagram: string;
  progressions: readonly [Progression, Progression, Progression, Progression];
}

const HEADINGS = {
  en: { setUp: "Set-up", rules: "Rules", progression: "Progression", coaching: "Coaching points" },
  de: { setUp: "Aufbau", rules: "Ablauf", progression: "Steigerung", coaching: "Coaching-Punkte" },
};

function describe(exercise: Exercise, language: Language, change?: string): string {
  const headings = HEADINGS[language];
  const column = language === "en" ? 0 : 1;
  const paragraphs = [`${headings.setUp}: ${exercise.setUp[column]}`, `${headings.rules}: ${exercise.rules[column]}`];
  if (change) paragraphs.push(`${headings.progression}: ${change}`);
  paragraphs.push(`${headings.coaching}: ${exercise.coaching[column]}`);
  return paragraphs.join("\n\n");
}

function baseDrill(exercise: Exercise, sketch: Sketch): BuiltinDrill {
  const [shortestMin, durationMin, longestMin] = exercise.minutes;
  return {
    id: exercise.id,
    exerciseId: exercise.id,
    step: 0,
    role: exercise.role,
    focus: exercise.focus,
    vertical: exercise.vertical ?? false,
    minAge: exercise.ages[0],
    maxAge: exercise.ages[1],
    minPlayers: exercise.players[0],
    maxPlayers: exercise.players[1],
    shortestMin,
    durationMin,
    longestMin,
    title: { en: exercise.title[0], de: exercise.title[1] },
    description: { en: describe(exercise, "en"), de: describe(exercise, "de") },
    diagram: drawSketch(sketch),
  };
}

/** The exercise itself, followed by its progressions. */
export function drillsOf(exercise: Exercise): BuiltinDrill[] {
  const sketch = readSketch(exercise.diagram);
  const base = baseDrill(exercise, sketch);
  const progressions = exercise.progressions.map(({ en, de, redraw, minAge, minPlayers }, index) => ({
    ...base,
    id: `${base.id}-${index + 1}`,
    step: index + 1,
    minAge: minAge ?? base.minAge,
    minPlayers: minPlayers ?? base.minPlayers,
    title: { en: `${base.title.en}: ${en[0]}`, de: `${base.title.de}: ${de[0]}` },
    description: { en: describe(exercise, "en", en[1]), de: describe(exercise, "de", de[1]) },
    diagram: redraw ? drawSketch(readSketch(redraw, sketch)) : base.diagram,
  }));
  return [base, ...progressions];
}
