import { z } from "zod";
import { LIMITS } from "./limits";

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email({ pattern: z.regexes.html5Email }));
const newPasswordSchema = z.string().min(LIMITS.minPasswordLength).max(LIMITS.maxPasswordLength);
const passwordSchema = z.string().min(1).max(LIMITS.maxPasswordLength);
const nameSchema = z
  .string()
  .trim()
  .max(LIMITS.nameLength)
  .regex(/^[^\p{Cc}\p{Cs}]*$/u);

export const userSchema = z.object({ id: z.string(), email: z.string(), name: z.string() });
export type User = z.infer<typeof userSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const signedInSchema = tokensSchema.extend({ user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

/** `POST /auth/register` → 201 `SignedIn`. Without a name, the part of the e-mail before the @ is taken. */
export const registerRequestSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  name: nameSchema.optional(),
});
export type RegisterRequest = z.infer<typeof registerRequestSchema>;

/** `POST /auth/login` → `SignedIn`. */
export const loginRequestSchema = z.object({ email: emailSchema, password: passwordSchema });
export type LoginRequest = z.infer<typeof loginRequestSchema>;

/**
 * `POST /auth/refresh` → `Tokens`; a retry gets the same successor. `POST /auth/logout` → `{}` ends that session,
 * needs no access token and may be repeated.
 */
export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(200) });

/** `POST /auth/password` → `{}`. The calling device stays signed in, and every other one is signed out. */
export const changePasswordRequestSchema = z.object({ password: passwordSchema, newPassword: newPasswordSchema });
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;

/** `DELETE /auth/account` → `{}`. */
export const deleteAccountRequestSchema = z.object({ password: passwordSchema });
