import type { Book } from "../book";
import { ageGroups } from "./ageGroups";
import { everyChild } from "./everyChild";
import { parentsAndSafety } from "./parentsAndSafety";
import { session } from "./session";
import { smallGames } from "./smallGames";
import { talking } from "./talking";
import { technique } from "./technique";
import { whyChildrenPlay } from "./whyChildrenPlay";

export const coachingChildren: Book = {
  id: "coaching-children",
  title: "Kinder trainieren",
  subtitle: "Von den Bambini bis zur D-Jugend: spielen lassen, begleiten, schützen",
  chapters: [whyChildrenPlay, ageGroups, smallGames, session, technique, talking, everyChild, parentsAndSafety],
};
