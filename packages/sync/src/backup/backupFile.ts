import { mediaIdSchema, syncRecordSchema } from "@coach/domain/api";
import CRC32 from "crc-32";
import { z } from "zod";
import { NewerFormatError } from "../store/migrations";

const KIND = "soccer-coaching-planner-backup";
const FORMAT = 1;

/** A phone holds the file's text and its parsed form in memory at once. */
export const MAX_BACKUP_BYTES = 100 * 1024 * 1024;

const backupSchema = z.object({
  exportedAt: z.iso.datetime(),
  /** Every version by team id, deletes included. The id is not limited here, as a local team's may be any text. */
  teams: z.record(z.string(), z.array(syncRecordSchema.extend({ id: z.string() }))),
  /** Pictures by id, as `data:` addresses. */
  media: z.record(mediaIdSchema, z.string().regex(/^data:image\/[\w.+-]+;base64,/)),
  /** The app's settings, which it checks itself. */
  settings: z.record(z.string(), z.unknown()),
});
export type Backup = z.infer<typeof backupSchema>;

const envelopeSchema = z.object({ format: z.int().min(1), crc32: z.int().optional(), content: z.unknown().optional() });

export class BackupError extends Error {
  override name = "BackupError";

  constructor(readonly code: "notABackup" | "damaged" | "tooLarge") {
    super(code);
  }
}

export function writeBackupFile(backup: Backup): string {
  const content = JSON.stringify(backup);
  const text = `{"kind":"${KIND}","format":${FORMAT},"crc32":${CRC32.str(content)},"content":${content}}`;
  // Better to say so now than to hand over a file that no phone would take back.
  if (text.length > MAX_BACKUP_BYTES) throw new BackupError("tooLarge");
  return text;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Checks the whole file before anything is taken from it. */
export function readBackupFile(text: string): Backup {
  if (!text.slice(0, 200).includes(KIND)) throw new BackupError("notABackup");
  const envelope = envelopeSchema.safeParse(parseJson(text.trim())).data;
  if (!envelope) throw new BackupError("damaged");
  if (envelope.format > FORMAT) throw new NewerFormatError(envelope.format);
  const intact = CRC32.str(JSON.stringify(envelope.content ?? null)) === envelope.crc32;
  const backup = intact ? backupSchema.safeParse(envelope.content).data : undefined;
  if (!backup) throw new BackupError("damaged");
  return backup;
}
