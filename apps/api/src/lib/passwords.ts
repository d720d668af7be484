import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";

/** scrypt's N and p. A hash names its own cost, so this can rise without locking anyone out. */
export type PasswordCost = readonly [memory: number, passes: number];

export const FULL_PASSWORD_COST: PasswordCost = [2 ** 15, 3];
/** For databases that hold no real account. */
export const THROWAWAY_PASSWORD_COST: PasswordCost = [2 ** 4, 1];

function derive(password: string, salt: string, [N, p]: PasswordCost): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    // Keyboards differ in how they compose an umlaut.
    scrypt(password.normalize("NFKC"), salt, 32, { N, p, maxmem: 256 * 1024 * 1024 }, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });
}

export async function hashPassword(password: string, cost: PasswordCost): Promise<string> {
  const salt = randomBytes(16).toString("base64url");
  const key = await derive(password, salt, cost);
  return ["scrypt", ...cost, salt, key.toString("base64url")].join(":");
}

export async function matchesPassword(password: string, hash: string): Promise<boolean> {
  const [, memory, passes, salt = "", key = ""] = hash.split(":");
  return timingSafeEqual(await derive(password, salt, [Number(memory), Number(passes)]), Buffer.from(key, "base64url"));
}
