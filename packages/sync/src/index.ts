export type { StoreChange } from "./store/database";
export type { SqlDriver, SqlValue } from "./store/driver";
export type { LoadFilter } from "./store/loadRecords";
export { type LocalStore, openLocalStore } from "./store/localStore";
export { NewerFormatError } from "./store/migrations";
export { ReadOnlyTeamError } from "./store/writeEdits";
