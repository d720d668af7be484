import { LIMITS, loginRequestSchema } from "@coach/domain/api";
import { z } from "zod";
import { optionalText } from "@/lib/formFields";
import { parseServerAddress } from "./addresses";

// The server's own limits, with each error as a translation key.

const email = z
  .string()
  .refine((text) => loginRequestSchema.shape.email.safeParse(text).success, "account.fields.email");
const password = z.string().min(1, "common.errors.required").max(LIMITS.maxPasswordLength, "common.errors.tooLong");
const newPassword = password.min(LIMITS.minPasswordLength, "account.fields.password");
const name = optionalText(LIMITS.nameLength);

export const signInForms = {
  login: z.object({ name, email, password }),
  register: z.object({ name, email, password: newPassword }),
};
export const changePasswordForm = z.object({ password, newPassword });
export const deleteAccountForm = z.object({ password });
export const serverForm = z.object({
  address: z.string().transform(parseServerAddress).pipe(z.string("account.server.invalid")),
});
