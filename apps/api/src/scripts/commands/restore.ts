import { users } from "../../db/schema";
import { OperatorError } from "../../lib/errors";
import { restoreBackup } from "../../services/restore.service";
import { type Command, typedPath } from "./command";

export const restore: Command = {
  name: "restore",
  parameters: ["FILE"],
  flags: ["replace"],
  summary: "Loads a backup. A database that has accounts needs --replace",
  createsDatabase: true,
  async run({ db }, [file = ""], flags) {
    if (!flags.has("replace") && (await db.$count(users)) > 0) {
      throw new OperatorError("The database has accounts. Add --replace to overwrite it with the backup.");
    }
    const { takenAt } = await restoreBackup(db, typedPath(file));
    return (
      `Restored the backup of ${takenAt}. Every team has new IDs, its members wait for the owner to confirm them, ` +
      "and its calendar subscription is off."
    );
  },
};
