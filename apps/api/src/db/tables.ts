import { getTableConfig, type PgTable } from "drizzle-orm/pg-core";
import * as schema from "./schema";

/** Every table of the schema, each after those that it refers to. */
export function tablesInOrder(): PgTable[] {
  const seen = new Set<PgTable>();
  function withParents(table: PgTable): PgTable[] {
    if (seen.has(table)) return [];
    seen.add(table);
    return [...getTableConfig(table).foreignKeys.flatMap((key) => withParents(key.reference().foreignTable)), table];
  }
  return Object.values<PgTable>(schema).flatMap(withParents);
}
