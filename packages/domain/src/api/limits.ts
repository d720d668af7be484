const MINUTE_MS = 60_000;

export const LIMITS = {
  pushRecords: 500,
  /** The whole request body, as UTF-8. */
  pushBytes: 2 * 1024 * 1024,
  /** One record with its envelope, as UTF-8 JSON. */
  recordBytes: 64 * 1024,
  recordIdLength: 400,
  pageRecords: 1000,
  maxPageRecords: 10_000,
  maxWaitSeconds: 30,
  watchedTeams: 200,
  /** Shared teams that one account may start. */
  ownedTeams: 100,
  /** A stamp further ahead of the server than this is rejected with `clock`. */
  clockAheadMs: 5 * MINUTE_MS,
  mediaBytes: 5 * 1024 * 1024,
  minPasswordLength: 8,
  maxPasswordLength: 200,
  nameLength: 80,
  /** Wrong sync IDs, and wrong passwords, that one account may send in `wrongTriesWindowMs`. */
  wrongTries: 10,
  wrongTriesWindowMs: 10 * MINUTE_MS,
} as const;
