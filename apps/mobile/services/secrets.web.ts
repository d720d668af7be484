import type { Secrets } from "./secrets";

/** A browser has no keychain. Its storage is private to the origin. */
export const secrets: Secrets = {
  get: async (key) => localStorage.getItem(`secret.${key}`),
  set: async (key, value) => localStorage.setItem(`secret.${key}`, value),
  remove: async (key) => localStorage.removeItem(`secret.${key}`),
};
