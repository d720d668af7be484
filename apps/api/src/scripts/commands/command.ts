import { resolve } from "node:path";
import type { Context } from "../../context";

export interface Command {
  name: string;
  /** The names of its arguments, all required. */
  parameters: string[];
  /** Its switches, without their dashes. */
  flags?: string[];
  summary: string;
  /** Whether it may start a database in an empty `DATA_DIR`. For the others, that is a mistyped folder. */
  createsDatabase?: boolean;
  /** Gives what to print. It refuses by throwing an `OperatorError`. */
  run(context: Context, args: string[], flags: Set<string>): Promise<string>;
}

/** `npm run` changes the working folder, and a path is meant from where it was typed. */
export function typedPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? "", path);
}
