import { writeAttendanceCsv, writeScheduleCsv, writeSquadCsv } from "../src/csv";
import { CSV_LABELS } from "./labels";
import { eventsOf, readPlayers } from "./support";

const mia = { id: "m", firstName: "Mia", lastName: "Öz", number: 7, position: "MID", birthdate: "2014-03-02" };
const training = { id: "t", type: "training", day: "2026-10-13", time: "19:00", durationMin: 90, status: "planned" };

test.each(["en", "de"])("a squad and a score are read back from the %s files", (language) => {
  const { id, ...fields } = mia;
  expect(readPlayers(writeSquadCsv([mia], CSV_LABELS[language])).items).toMatchObject([fields]);
  const match = { ...training, type: "match", opponent: "Au", homeAway: "away", status: "done" };
  const score = { scoreFor: 0, scoreAgainst: 2 };
  expect(eventsOf(writeScheduleCsv([match], { t: score }, CSV_LABELS[language]))).toMatchObject([score]);
});

test("no cell can act as a formula, whichever separator Excel splits at", () => {
  const names = ["=1+1", " +1", "-1\n=2", "@SUM(A1)", "x,=1"];
  const csv = writeSquadCsv(
    names.map((firstName) => ({ firstName, lastName: "" })),
    CSV_LABELS.de,
  );
  expect(csv.split("\r\n").slice(1, -1)).toEqual([
    `;"'=1+1";;;`,
    `;"' +1";;;`,
    `;"'-1\n=2";;;`,
    `;"'@SUM(A1)";;;`,
    `;"x,'=1";;;`,
  ]);
});

test("attendance has a column for each marked event that was not cancelled", () => {
  const events = [training, { ...training, id: "unmarked" }, { ...training, id: "off", status: "cancelled" }];
  const marks = { "t:m": { state: "present" }, "off:m": { state: "absent" } };
  expect(writeAttendanceCsv([mia], events, marks, CSV_LABELS.en)).toBe(
    "\ufeffFirst name,Last name,Present,Absent,Excused,2026-10-13 Training\r\nMia,Öz,1,0,0,Present\r\n",
  );
});
