import { customType } from "drizzle-orm/pg-core";

/** Text that compares bytewise, whatever the database's locale. */
export const bytewiseText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

export const bytea = customType<{ data: Uint8Array }>({ dataType: () => "bytea" });
