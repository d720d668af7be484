import type { LineupFacts } from "../facts";
import { type MatchCopy, matchCopy } from "./match";
import { type Copy, joined, type Wording } from "./wording";

export interface PlayerCopy {
  /** Both names carry the captain's mark. */
  name: Copy;
  shortName: string;
  /** Empty if the player has none. */
  number: string;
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
      const mark = captain ? `\u00a0(${words.t("labels.captain")})` : "";
      const short = (shortName || name) + mark;
      return {
        name: { text: name + mark, short },
        shortName: short,
        number: String(number ?? ""),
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
    formation: facts.formation,
    bench: words.editable("bench", joined(facts.bench?.map((person) => person.shortName || person.name) ?? [])),
  };
}
