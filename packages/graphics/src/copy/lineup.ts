import type { LineupFacts } from "../facts";
import { cleanText } from "../text/shape";
import { type MatchCopy, matchCopy } from "./match";
import { type Copy, joined, type Wording } from "./wording";

export interface PlayerCopy {
  /** Both names carry the captain's mark. */
  name: Copy;
  shortName: string;
  /** Empty if the player has none. */
  number: string;
  /** For shirts and discs, which would look blank: the number, or else an initial. */
  mark: string;
  keeper: boolean;
}

export interface LineCopy {
  title: string;
  players: PlayerCopy[];
}

export interface LineupCopy extends MatchCopy {
  /** From our goal to the attack. */
  lines: LineCopy[];
  players: PlayerCopy[];
  /** Whether anyone has a number, so that lists need a column for them. */
  numbered: boolean;
  formation?: string;
  bench?: Copy;
}

function lineKey(index: number, count: number, hasKeeper: boolean): string {
  if (hasKeeper && index === 0) return "goal";
  if (index === count - 1) return "attack";
  return index === Number(hasKeeper) ? "defence" : "midfield";
}

export function lineupCopy(words: Wording, facts: LineupFacts): LineupCopy {
  const lines = facts.lines.map((people, index) => {
    const key = lineKey(index, facts.lines.length, !facts.noKeeper);
    const players = people.map(({ name, shortName, number, captain }) => {
      const armband = captain ? `\u00a0(${words.t("labels.captain")})` : "";
      const short = (shortName || name) + armband;
      const mark = String(number ?? [...cleanText(short)][0] ?? "");
      return {
        name: { text: name + armband, short },
        shortName: short,
        number: String(number ?? ""),
        mark,
        keeper: key === "goal",
      };
    });
    return { title: words.t(`lines.${key}`), players };
  });
  const players = lines.flatMap((line) => line.players);
  const headline =
    players.length === 11 ? words.t("lineup.eleven") : words.t("lineup.other", { players: players.length });
  return {
    ...matchCopy(words, facts.match, headline),
    lines: lines.filter((line) => line.players.length),
    players,
    numbered: players.some((player) => player.number),
    formation: facts.formation,
    bench: words.editable("bench", joined(facts.bench?.map((person) => person.shortName || person.name) ?? [])),
  };
}
