export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_ROWS = 20_000;

export type ImportProblem =
  | "tooLarge"
  | "tooManyRows"
  | "tooManyColumns"
  | "inflatesTooFar"
  | "empty"
  | "notATable"
  | "oldExcel"
  | "webPage"
  | "unknownEncoding"
  | "damagedWorkbook"
  | "damagedCalendar"
  | "noEvents"
  | "noDateColumn"
  | "noNameColumn"
  | "noPlayers";

/** Why a whole file is refused. `code` names the message that the coach sees. */
export class ImportError extends Error {
  readonly code: ImportProblem;

  constructor(code: ImportProblem) {
    super(code);
    this.code = code;
  }
}
