import { setRecord } from "@coach/domain";
import { Club, readPlayers } from "./support";

const MIA = { firstName: "Mia Sophie", lastName: "von Roth", number: 7, position: "MID", birthdate: "2014-03-22" };

test.each([
  "Nr.;Name;Vorname;Position;Geb.-Datum;E-Mail\n7;von Roth ;Mia Sophie (w);Offensives Mittelfeld;22.03.14;m@example.org",
  "Player,#,Pos,DOB\nMia Sophie von Roth,#7,CM / RW,3/22/2014",
  'Squad 2026\n\nName,Shirt Number,Position,Date of Birth\n"von Roth, Mia Sophie",07,Midfielder,22 March 2014\nTotal: 1',
  "Parent First Name,Player First Name,Player Last Name,Jersey #,Role,Position,Birthdate\nAnn,Mia Sophie,von Roth,7,Player,M,2014-03-22\n,Tom,Berg,,Coach,,",
  "Vorname;Nachname;Nr.;Position;Geburtsdatum\nMia Sophie;von Roth;7;MF;22.03.2014\nGesamt;;1;;",
  "7\tMia Sophie\tvon Roth\tMID\t22.03.2014",
  "7\tMia Sophie von Roth\tMID\t22.03.2014",
  "Mia Sophie von Roth 7 MF 22.03.2014",
  "7 Mia Sophie von Roth (Mittelfeld) - geb. 22.3.14 ⚽",
])("reads %j", (text) => {
  expect(readPlayers(text).items).toEqual([{ kind: "player", ref: expect.any(String), ...MIA }]);
});

test("a pasted list of names", () => {
  const names = readPlayers("1. Mia Roth\n9 Ben Kurz\nLeo").items.map(({ firstName, lastName, number }) => [
    firstName,
    lastName,
    number,
  ]);
  expect(names).toEqual([
    ["Mia", "Roth", undefined],
    ["Ben", "Kurz", 9],
    ["Leo", "", undefined],
  ]);
});

test.each([
  "Mia, Ben, Leo",
  "Mia 2018\nBen (2019)\nLeo",
  "Kader F-Jugend 2026\nMia 22.03.2018\nBen\nLeo 9\nStand 01.08.2026",
])("%j from a chat has three players", (text) => {
  expect(readPlayers(text).items).toMatchObject(
    ["Mia", "Ben", "Leo"].map((firstName) => ({ firstName, lastName: "" })),
  );
});

test("an impossible birthdate skips its row, and an unclear one is a question", () => {
  const { items, skipped } = readPlayers("Name,Born\nMia Roth,31.02.2014\nBen Kurz,2014\nLeo Au,01.01.2040");
  expect(items).toMatchObject([{ firstName: "Ben", birthdate: undefined }]);
  expect(skipped).toMatchObject([
    { line: 2, reason: "badDate", value: "31.02.2014" },
    { line: 4, reason: "badDate" },
  ]);
  expect(readPlayers("Name,Born\nMia Roth,03/02/2014").question.about).toBe("dateOrder");
});

test.each([
  "Date,Time,Opponent\n2026-10-24,10:00,Lions",
  "Date,Name,Opponent\n2026-10-24,Cup,Lions",
  "BEGIN:VCALENDAR",
])("%j is no squad", (text) => {
  expect(() => readPlayers(text)).toThrow("noNameColumn");
});

test("players that the coach typed are matched and filled in, and namesakes stay two", () => {
  const club = new Club();
  club.write([
    setRecord("team", "player", "a", { firstName: "Rene", lastName: "Mueller", skill: 5 }),
    setRecord("team", "player", "b", { firstName: "Zoë" }),
  ]);
  const file = "Vorname;Name;Nr\nRené Luca;Müller;4\nZoë;Öz;\nBen;Kurz;2\nBen;Kurz;3";
  expect(club.importSquad(file).rows.map(({ state }) => state)).toEqual(["changed", "changed", "new", "new"]);
  expect(club.records.player).toMatchObject({ a: { firstName: "Rene", number: 4, skill: 5 }, b: { lastName: "Öz" } });
  expect(club.importSquad(file).rows.flatMap(({ edits }) => edits)).toEqual([]);
  expect(Object.keys(club.records.player)).toHaveLength(4);
});

test("a number, position or birthdate that cannot be read is pointed out, and not stored", () => {
  const file = "Name,Number,Position,Born\nMia Roth,7a,Utility,2014\nBen Kurz,9,GK,-\nLeo Au,10,MID,";
  expect(readPlayers(file).items.map(({ unread }) => unread?.map(({ value }) => value))).toEqual([
    ["7a", "Utility", "2014"],
    undefined,
    undefined,
  ]);
  expect(new Club().importSquad(file).rows[0].edits[0].set).toEqual({ firstName: "Mia", lastName: "Roth" });
});

test("a list of last names stays last names, and finds a player only where no other could be meant", () => {
  const club = new Club();
  club.importSquad("Name,No\nMia Roth,\nBen Kurz,2\nTom Kurz,3");
  const { rows } = club.importSquad("Surname,No,Position\nRoth,7,MID\nKurz,3,GK\nvan Au,9,FWD");
  expect(rows.map(({ state }) => state)).toEqual(["changed", "changed", "new"]);
  expect(Object.values(club.records.player)).toMatchObject([
    { firstName: "Mia", number: 7 },
    { firstName: "Ben", number: 2 },
    { firstName: "Tom", position: "GK" },
    { firstName: "", lastName: "van Au" },
  ]);
  expect(club.importSquad("Name\nLeo van Au").rows[0].changes).toEqual([
    { field: "firstName", before: "", after: "Leo" },
  ]);
});

test("a whole name that was typed as a first name gains no second last name", () => {
  const club = new Club();
  club.write([setRecord("team", "player", "a", { firstName: "Mia Roth" })]);
  expect(club.importSquad("Name\nMia Roth").rows).toMatchObject([{ state: "unchanged" }]);
});
