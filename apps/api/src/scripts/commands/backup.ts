import { writeBackup } from "../../services/backup.service";
import { type Command, typedPath } from "./command";

export const backup: Command = {
  name: "backup",
  parameters: ["FILE"],
  summary: "Writes the whole database, pictures included, to one file",
  async run({ db }, [file = ""]) {
    await writeBackup(db, typedPath(file));
    return `Wrote ${typedPath(file)}. It holds personal data and the token secret: keep it private.`;
  },
};
