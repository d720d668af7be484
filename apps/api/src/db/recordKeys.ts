import { type SQL, sql } from "drizzle-orm";

/** The id is written as JSON, which escapes what a text column cannot hold: NUL, and half an emoji. */
export function recordKey(type: string, id: string): string {
  return `${type} ${JSON.stringify(id)}`;
}

export function hasTypeIn(types: readonly string[]): SQL {
  return sql`split_part(key, ' ', 1) = any(${textArray(types)})`;
}

/** One parameter for many values, none with a line break. Far quicker than a driver's array or a parameter each. */
export function textArray(values: readonly string[]): SQL {
  return sql`string_to_array(${values.join("\n")}, chr(10))`;
}
