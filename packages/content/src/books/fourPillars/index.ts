import type { Book } from "../book";
import { circulation } from "./circulation";
import { duels } from "./duels";
import { finalGame } from "./finalGame";
import { firstTouch } from "./firstTouch";
import { goals } from "./goals";
import { intervals } from "./intervals";
import { planning } from "./planning";
import { system } from "./system";
import { verticalPlay } from "./verticalPlay";

export const fourPillars: Book = {
  id: "four-pillars",
  title: "Die vier Säulen",
  subtitle: "Training mit System: Vertikalspiel, Intervalle, Schwerpunkte und Abschlussspiel",
  chapters: [system, verticalPlay, intervals, circulation, firstTouch, duels, goals, finalGame, planning],
};
