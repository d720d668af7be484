// Every table exported here is migrated, backed up and restored. After a change, run `npx drizzle-kit generate`.
// Backups hold rows alone, so use no sequences (`serial`) and no enum types.
export * from "./accounts";
export * from "./community";
export * from "./fixtures";
export * from "./media";
export * from "./server";
export * from "./teams";
