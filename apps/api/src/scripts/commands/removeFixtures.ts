import { removeCompetition, requireCompetition } from "../../services/fixtures.service";
import type { Command } from "./command";

export const removeFixtures: Command = {
  name: "remove-fixtures",
  parameters: ["COMPETITION"],
  summary: "Removes a season that load-fixtures loaded",
  async run({ db }, [name = ""]) {
    await requireCompetition(db, name);
    await removeCompetition(db, name);
    return `Removed ${name}.`;
  },
};
