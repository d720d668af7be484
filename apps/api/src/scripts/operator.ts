import { existsSync } from "node:fs";
import { readEnv } from "../config/env";
import { clusterFolderIn } from "../config/paths";
import { openContext } from "../context";
import { OperatorError } from "../lib/errors";
import { runMain } from "../lib/runMain";
import { COMMANDS } from "./commands";

function usage(): string {
  const lines = COMMANDS.map(({ name, parameters, flags = [], summary }) => {
    const call = [name, ...parameters, ...flags.map((flag) => `[--${flag}]`)].join(" ");
    return `  ${call.padEnd(28)} ${summary}`;
  });
  return ["Commands, on the database that DATA_DIR or DATABASE_URL names:", ...lines].join("\n");
}

runMain(async () => {
  const words = process.argv.slice(2);
  const [name, ...args] = words.filter((word) => !word.startsWith("--"));
  const flags = words.filter((word) => word.startsWith("--")).map((word) => word.slice(2));
  if (flags.includes("help")) return console.log(usage());
  const command = COMMANDS.find((each) => each.name === name);
  if (!command || args.length !== command.parameters.length || flags.some((flag) => !command.flags?.includes(flag))) {
    throw new OperatorError(usage());
  }

  const env = readEnv(process.env);
  if (!env.DATABASE_URL && !command.createsDatabase && !existsSync(clusterFolderIn(env.DATA_DIR))) {
    throw new OperatorError(`There is no database in ${env.DATA_DIR}. Set DATA_DIR or DATABASE_URL as for the server.`);
  }
  const context = await openContext(env);
  try {
    console.log(await command.run(context, args, new Set(flags)));
  } finally {
    await context.close();
  }
});
