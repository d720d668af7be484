import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { OperatorError } from "../../lib/errors";
import { type Competition, readFixtureFile } from "../../services/fixtureFile";
import { replaceCompetitions } from "../../services/fixtures.service";
import { type Command, typedPath } from "./command";

async function filesAt(path: string): Promise<string[]> {
  const names = await readdir(path).catch(() => undefined);
  if (!names) return [path];
  const files = names.filter((name) => /^[^.].*\.json$/i.test(name)).sort();
  if (files.length === 0) throw new OperatorError(`${path} holds no .json file.`);
  return files.map((name) => join(path, name));
}

function summarise({ name, matches, leftOut }: Competition): string {
  const results = matches.filter(({ homeGoals }) => homeGoals !== undefined).length;
  const teams = new Set(matches.flatMap(({ home, away }) => [home, away])).size;
  const others = leftOut > 0 ? `, ${leftOut} left out (called off, awarded, not drawn or listed twice)` : "";
  return `${name}: ${teams} teams, ${results} with a result, ${matches.length - results} to play${others}`;
}

export const loadFixtures: Command = {
  name: "load-fixtures",
  parameters: ["PATH"],
  summary: "Loads a season's fixtures and results from a football.json file, or a folder of them",
  createsDatabase: true,
  async run({ db }, [path = ""]) {
    const competitions: Competition[] = [];
    for (const file of await filesAt(typedPath(path))) {
      const competition = await readFixtureFile(file);
      if (competitions.some(({ name }) => name === competition.name)) {
        throw new OperatorError(`${file} is a second file for "${competition.name}". Nothing was changed.`);
      }
      competitions.push(competition);
    }
    await replaceCompetitions(db, competitions);
    return competitions.map(summarise).join("\n");
  },
};
