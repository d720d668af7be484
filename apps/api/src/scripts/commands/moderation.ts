import { z } from "zod";
import { OperatorError } from "../../lib/errors";
import * as moderation from "../../services/drillModeration.service";
import type { Command } from "./command";

const isDrillId = (text: string): boolean => z.uuid().safeParse(text).success;

/** Its author's texts are quoted, so that they cannot pass for lines of the list. */
function describe({ id, author, email, content, reasons }: moderation.ReportedDrill): string {
  const counts = [...new Set(reasons)].map((reason) => `${reasons.filter((each) => each === reason).length} ${reason}`);
  return [
    `${id}  ${counts.join(", ")}`,
    `  ${JSON.stringify(content.title)} by ${JSON.stringify(author)} (${email})`,
    `  ${JSON.stringify(content.description)}`,
  ].join("\n");
}

export const reports: Command = {
  name: "reports",
  parameters: [],
  summary: "Lists the community's reported drills, the most reported first",
  run: async ({ db }) => (await moderation.listReported(db)).map(describe).join("\n\n") || "No drill is reported.",
};

export const removeDrill: Command = {
  name: "remove-drill",
  parameters: ["ID"],
  summary: "Takes a drill out of the community",
  async run({ db }, [id = ""]) {
    if (isDrillId(id) && (await moderation.removeDrill(db, id))) return "Removed, with its likes and reports.";
    throw new OperatorError(`There is no published drill ${id}.`);
  },
};

export const dismissReports: Command = {
  name: "dismiss-reports",
  parameters: ["ID"],
  summary: "Keeps a reported drill, and deletes its reports",
  async run({ db }, [id = ""]) {
    if (isDrillId(id) && (await moderation.dismissReports(db, id))) return "Dismissed. The drill stays published.";
    throw new OperatorError(`There are no reports on ${id}.`);
  },
};
