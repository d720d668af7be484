import { readdirSync, readFileSync } from "node:fs";

/**
 * What stands for a path's parameter, with the demo team. A screen with none is found by itself; one with a parameter
 * needs a line here, and the tour fails until it has one.
 */
const SAMPLES: Record<string, string[]> = {
  "books/:bookId": ["match-day"],
  "community/:communityId": ["any-drill-while-signed-out"],
  "drill/:drillId": ["passing-gates"],
  "event/:eventId": ["match-20"],
  "focus/:periodId": ["focus-20"],
  "graphic/:type": ["announcement", "lineup", "result", "birthday", "playerCard", "schedule?scope=club"],
  "lineup/:eventId": ["match-21"],
  "live/:eventId": ["match-21"],
  "match/:eventId": ["match-21"],
  "news/:articleId": ["after-a-mistake"],
  "player/:playerId": ["player-10"],
  // It needs a drill of the coach's own, so community.spec.ts inspects it.
  "publish/:drillId": [],
  "session/:eventId": ["trainings~2027-01-11~0"],
};

const TABS = ["calendar?view=month", "calendar?view=week", "calendar?view=season", "squad", "studio", "more", ""];

/** Read as text, since the features import React Native. */
function registeredPaths(): string[] {
  const folder = new URL("../../../apps/mobile/screens/", import.meta.url);
  return readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith("feature.ts"))
    .sort()
    .flatMap((file) => {
      const source = readFileSync(new URL(file, folder), "utf8");
      const paths = [...source.matchAll(/\bpath: "([^"]+)"/g)].map(([, path = ""]) => path);
      if (paths.length !== source.match(/\bload\b\s*[:(]/g)?.length) throw new Error(`${file}: a path is no literal`);
      return paths;
    });
}

/** Every screen's address under `/app/`, and the paths that lack a sample. */
export function screenAddresses(): { addresses: string[]; unvisited: string[] } {
  const paths = registeredPaths();
  const filled = paths.flatMap((path) =>
    path.includes(":") ? (SAMPLES[path] ?? []).map((sample) => path.replace(/:.*/, sample)) : path,
  );
  return { addresses: [...TABS, ...filled], unvisited: paths.filter((path) => path.includes(":") && !SAMPLES[path]) };
}
