import type { BuiltinDrill, Diagram, DrillRole, Focus, Language, Translated } from "@coach/domain";
import { drawSketch, readSketch } from "./sketch";

type Wording = readonly [en: string, de: string];
type Span = readonly [least: number, most: number];

/** It builds on the exercise itself and not on the step before, so a session can use any one alone. */
interface Progression extends Translated<readonly [title: string, change: string]> {
  /** What changes in the exercise's diagram, in the notation of `sketch.ts`. */
  redraw?: string;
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

function drillOf(exercise: Exercise, step: number, draw: () => Diagram): BuiltinDrill {
  const progression = exercise.progressions[step - 1];
  const [en, de] = exercise.title;
  const [shortestMin, durationMin, longestMin] = exercise.minutes;
  return {
    id: progression ? `${exercise.id}-${step}` : exercise.id,
    exerciseId: exercise.id,
    step,
    role: exercise.role,
    focus: exercise.focus,
    vertical: exercise.vertical ?? false,
    minAge: exercise.ages[0],
    maxAge: exercise.ages[1],
    minPlayers: progression?.minPlayers ?? exercise.players[0],
    maxPlayers: exercise.players[1],
    shortestMin,
    durationMin,
    longestMin,
    title: progression ? { en: `${en}: ${progression.en[0]}`, de: `${de}: ${progression.de[0]}` } : { en, de },
    description: { en: describe(exercise, "en", progression?.en[1]), de: describe(exercise, "de", progression?.de[1]) },
    // Drawn when first read: the diagrams are most of the work, and a screen shows only a few.
    get diagram(): Diagram {
      return draw();
    },
  };
}

function once<Value>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}

/** The exercise itself, followed by its progressions. */
export function drillsOf(exercise: Exercise): BuiltinDrill[] {
  const sketch = once(() => readSketch(exercise.diagram));
  const draw = once(() => drawSketch(sketch()));
  const progressions = exercise.progressions.map(({ redraw }, index) =>
    drillOf(exercise, index + 1, redraw ? once(() => drawSketch(readSketch(redraw, sketch()))) : draw),
  );
  return [drillOf(exercise, 0, draw), ...progressions];
}
