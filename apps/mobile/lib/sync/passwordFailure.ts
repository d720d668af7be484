import { codeOf } from "@coach/sync";
import { i18n } from "@/lib/i18n";

/** The key of the error to show at the password field of a coach who is signed in already. */
export function passwordFailure(error: unknown): { message: string } {
  const code = codeOf(error);
  const key = code === "wrong_credentials" ? "account.fields.wrongPassword" : `account.errors.${code}`;
  return { message: i18n.exists(key) ? key : "account.errors.other" };
}
