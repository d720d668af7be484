import { OperatorError } from "../../lib/errors";
import { randomSyncId } from "../../lib/secrets";
import * as accounts from "../../services/accounts.service";
import type { Command } from "./command";

export const resetPassword: Command = {
  name: "reset-password",
  parameters: ["EMAIL"],
  summary: "Prints a new password for an account, and signs its devices out",
  async run(context, [email = ""]) {
    // Drawn here, so that none stands in a shell's history, and without look-alikes, so that it can be read out.
    const password = `${randomSyncId()}-${randomSyncId()}`;
    if (await accounts.resetPassword(context, email.trim().toLowerCase(), password)) return password;
    throw new OperatorError(`There is no account for ${email}.`);
  },
};
