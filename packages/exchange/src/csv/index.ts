export { type CsvLabels, writeAttendanceCsv, writeScheduleCsv, writeSquadCsv } from "./writeTables";
