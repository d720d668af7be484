import { openText, scheduleColumns } from "../src/import";
import { eventsOf, read, startsOf } from "./support";

const row = (date, time = "") => `Date\tTime\tOpponent\n${date}\t${time}\tHill Town`;

test.each([
  "2026-10-24",
  "2026/10/24",
  "20261024",
  "24.10.2026",
  "24.10.26",
  "24. 10. 2026",
  "24/10/26",
  "10/24/2026",
  "24-10-2026",
  "Sa, 24.10.2026",
  "Sa. 24.10.",
  "24.10.2026 (Sa)",
  "Samstag, den 24. Oktober 2026",
  "24. Okt. 26",
  "24-Oct-26",
  "24 Oct",
  "Saturday 24th October 2026",
  "Sat, Oct 24, 2026",
  "October 24th",
  "Sat 10/24",
  "46319",
])("%s is 24 October 2026", (date) => expect(startsOf(row(date))).toEqual(["2026-10-24"]));

test.each([
  "14:30",
  "14.30",
  "14:30:00",
  "14:30 Uhr",
  "14h30",
  "1430",
  "2:30 PM",
  "2.30pm",
  "2:30 p.m.",
  "2:30p",
  "2:30",
  "14.3",
  "0.604166667",
  "KO 14:30",
  "2:30 PM EDT",
  "2:30-4pm",
  "14:30 - 16:00",
])("%s is half past two", (time) => expect(startsOf(row("2026-10-24", time))).toEqual(["2026-10-24 14:30"]));

test.each([
  ["24/10/2026 14:30", "2026-10-24 14:30"],
  ["Sa, 24.10.26 | 14:30", "2026-10-24 14:30"],
  ["24.10. 14:30", "2026-10-24 14:30"],
  ["Oct 24 2:30 PM", "2026-10-24 14:30"],
  ["Oct 24, 2026 at 12:00 AM", "2026-10-24"],
  ["2026-10-24T14:30:00", "2026-10-24 14:30"],
  ["2026-10-24T23:30:00Z", "2026-10-25 01:30"],
  ["2026-10-24T14:30:00-04:00", "2026-10-24 20:30"],
  ["14 Feb", "2027-02-14"],
  ["Sat 14 Feb", "2026-02-14"],
])("one cell with %s is %s", (cell, start) => expect(startsOf(row(cell))).toEqual([start]));

describe("day or month first", () => {
  const dated = (...dates) => `Date,Opponent\n${dates.map((date, index) => `${date},Team ${index}`).join("\n")}`;

  test("is asked when nothing tells", () => {
    expect(read(dated("01/01/2027", "03/04/2027")).question).toMatchObject({
      about: "dateOrder",
      line: 3,
      readings: { dmy: "2027-04-03", mdy: "2027-03-04" },
    });
    expect(startsOf(dated("03/04/2027"), { dateOrder: "mdy" })).toEqual(["2027-03-04"]);
  });

  test("is told by another row, a weekday or the heading", () => {
    expect(startsOf(dated("03/04/2027", "03/14/2027"))[0]).toBe("2027-03-04");
    expect(startsOf(dated("Sat 03/04/2027"))).toEqual(["2027-04-03"]);
    expect(startsOf("Day,Date,Opponent\nThu,03/04/2027,Au")).toEqual(["2027-03-04"]);
    expect(startsOf("Date (DD/MM/YYYY),Opponent\n03/04/2027,Au")).toEqual(["2027-04-03"]);
  });
});

test("a hand-kept list with a title, gaps and remarks where the opponent goes", () => {
  const { items, skipped } = read(
    [
      "Tigers U12, fixtures 2025/26",
      "",
      "DATE,K.O.,Opposition,Venue,Ground,Result",
      "13 Sep,10.30,Hill Town,A,Hill Rec,W 1-3",
      "20 Sep,TBC,Camp Hill FC,H,,P-P",
      "27 Sep,,BYE",
      "25 Oct,,Half term",
      "30 Feb,10:00,Lions,H",
      "7 Mar,25:00,Lions,H",
      "14 Mar,6-7:30pm,Training",
      "TBC,,Bears,A",
    ].join("\n"),
  );
  expect(items).toMatchObject([
    { day: "2025-09-13", time: "10:30", opponent: "Hill Town", homeAway: "away", place: "Hill Rec", scoreFor: 3 },
    { day: "2025-09-20", opponent: "Camp Hill FC", cancelled: true },
    { kind: "break", name: "Half term", start: "2025-10-25", end: "2025-10-25" },
    { type: "training", day: "2026-03-14", time: "18:00", durationMin: 90 },
  ]);
  expect(skipped.map(({ line, reason }) => `${line} ${reason}`)).toEqual([
    "6 bye",
    "8 badDate",
    "9 badTime",
    "11 noDate",
  ]);
});

describe("a whole club in one file", () => {
  const file = [
    "Mannschaftsart;Typ;Spieldatum;Uhrzeit;Spielkennung;Typ;Heimmannschaft;Gastmannschaft;Ergebnis;Spielleitung",
    "D-Junioren;Rasen;10.10.2026;10:30;410021015;Pokal;TSV Au;SV Talheim;1:4 (0:2);Pfeifer, Uwe",
    "Herren;Rasen;11.10.2026;15:00;410001077;Meisterschaft;SV Talheim;FC Lind;;",
    "D-Junioren;Rasen;17.10.2026;09:00;410021019;Meisterschaft;SV Talheim II;JSG Öhr;;",
    "D-Junioren;Rasen;28.10.2026;17:30;410029002;Pokal;VfR Dritte;SC Vierte;;Pfeifer, Uwe",
  ].join("\n");

  test("asks for the team, our club's first, and then for the age class", () => {
    expect(read(file, { ownName: "Talheim" }).question.choices.slice(0, 2)).toEqual(["SV Talheim", "SV Talheim II"]);
    expect(read(file, { team: "sv talheim" }).question).toEqual({
      about: "ageClass",
      choices: ["D-Junioren", "Herren"],
    });
    expect(read(file, { team: "FC Nowhere" }).question.about).toBe("team");
  });

  test("keeps our matches with the score from our side, and no referee", () => {
    const reading = read(file, { team: "SV Talheim", ageClass: "D-Jugend" });
    expect(reading.items).toMatchObject([
      { opponent: "TSV Au", scoreFor: 4, scoreAgainst: 1, key: "410021015", competition: "Pokal" },
    ]);
    expect(reading.skipped.map(({ reason }) => reason)).toEqual(["otherAgeClass", "otherTeams", "otherTeams"]);
    expect(JSON.stringify(reading)).not.toContain("Pfeifer");
  });
});

test.each([
  [
    "Type,Date / Time,Home Team,,Away Team,Venue,Competition,Status / Notes\nL,24/10/26 14:30,Lions,VS,Tigers,Park,Div 1,",
  ],
  [
    "Match #,Date,Time,Home Team,Results,Away Team,Location,Division\n7,10/24/2026,2:30 PM,Lions,-,Tigers,Park,U12 Boys",
  ],
  [
    "Subject,Start Date,Start Time,End Date,End Time,Location\nTigers at Lions,10/24/2026,2:30 PM,10/24/2026,4:00 PM,Park",
  ],
  ["Start_Date,Start_Time,Title,Location,Event_Type,Team1_Name,Team2_Name\n10/24/2026,14:30,,Park,Game,Lions,Tigers"],
  ["Spieltag;Anstoß;Begegnung;Spielort\n5;24.10.2026 14:30;Lions - Tigers;Park"],
  ["Tag;Beginn;Gegner;Heimspiel;Ort\n24.10.26;14.30 Uhr;Lions;nein;Park"],
  ["sep=;\nDatum;Zeit;Art;Gegner;Ort\n24.10.26;14:30;Auswärtsspiel;Lions;Park"],
  ['Date, Time, Opponent, Field\n"Oct 24, 2026", 2:30pm, "@ Lions", Park'],
  ["| Date | Time | Opponent | H/A | Place |\n|---|---|---|---|---|\n| 24 Oct 2026 | 14:30 | Lions | A | Park |"],
  ["Sat\t24/10/2026\t14:30\tLions\tA\tPark"],
  ["24.10.2026   14:30   Lions   away   Park"],
  ["24.10.2026;14:30;Lions v Tigers;Park"],
])("reads %j", (text) => {
  expect(eventsOf(text, { team: "Tigers" })).toMatchObject([
    { type: "match", day: "2026-10-24", time: "14:30", opponent: "Lions", homeAway: "away", place: "Park" },
  ]);
});

test("rows with two teams and no headings", () => {
  expect(eventsOf("24.10.2026\t14:30\tLions\tTigers\n31.10.2026\t11:00\tTigers\tBears")).toMatchObject([
    { opponent: "Lions", homeAway: "away" },
    { opponent: "Bears", homeAway: "home" },
  ]);
});

test("lines pasted from a chat", () => {
  expect(
    eventsOf(
      "Sa 24.10. 14:30 Uhr FC Au - SV Talheim\nDi 27.10. 17:30-19:00 Training\nSa 31.10. 11:00 SV Talheim - SG Lind",
    ),
  ).toMatchObject([
    { time: "14:30", opponent: "FC Au", homeAway: "away" },
    { type: "training", time: "17:30", durationMin: 90 },
    { opponent: "SG Lind", homeAway: "home" },
  ]);
});

test.each([
  ["Sat 24 Oct - Hill Town (A) - 10:30am", { time: "10:30", opponent: "Hill Town", homeAway: "away" }],
  ["Datum;Was\n02.-06.11.2026;Herbstferien", { kind: "break", start: "2026-11-02", end: "2026-11-06" }],
  ["Datum;Gegner;Heim;Auswärts\n24.10.26;Au;;x\n31.10.26;Lind;x;", { opponent: "Au", homeAway: "away" }],
  ["Date,Opponent,Location\n2026-10-24,Au,Field 3\n2026-10-31,Lind,Home", { place: "Field 3", homeAway: undefined }],
  [
    "Date,Home Team,Away Team,Home Score,Away Score\n2026-10-24,Tigers,TBC,P,P",
    { cancelled: true, opponent: undefined },
  ],
])("reads the first row of %j", (text, first) => expect(eventsOf(text)[0]).toMatchObject(first));

test("the meeting time is a time, or minutes before the start", () => {
  expect(eventsOf("Datum;Beginn;Treffen;Gegner\n24.10.26;14:30;13:45;Au")[0].meetTime).toBe("13:45");
  expect(eventsOf("Date,Time,Arrival Time (Minutes),Opponent\n2026-10-24,14:30,30,Au")[0].meetTime).toBe("14:00");
});

test("a stray quote, a stray comma and a repeated row spoil nothing else", () => {
  const { items, skipped } = read(
    'Date,Opponent,Venue\n2026-10-03,"Lions,Park\n2026-10-10,Bears, The,Park\n2026-10-17,Au,Park\n2026-10-17,Au,Park',
  );
  expect(items.map(({ opponent }) => opponent)).toEqual(["Lions", "Au"]);
  expect(skipped.map(({ reason }) => reason)).toEqual(["extraCells", "duplicate"]);
});

test("columns can be reassigned", () => {
  const text = "Date,Opponent,Wer\n2026-10-03,Park,Lions";
  expect(scheduleColumns(openText(text), {}).map(({ field }) => field)).toEqual(["date", "opponent", undefined]);
  expect(eventsOf(text, { fields: ["date", "place", "opponent"] })).toMatchObject([
    { opponent: "Lions", place: "Park" },
  ]);
});

test.each([
  "Name,Date of birth\nMia Roth,2014-03-02",
  "Vorname;Nachname;Geb.\nMia;Roth;02.03.2014",
  "Dear parents,\nsee you soon.",
  '{"a": 1}',
])("%j is no schedule", (text) => expect(() => read(text)).toThrow("noDateColumn"));

test.each([
  "12.10.-16.10. Ferien",
  "• 12.-16.10.2026: Ferien",
  "Mo 12.10. bis Fr 16.10. Ferien",
  "12 Oct - 16 Oct Ferien",
  "12-16 Oct Ferien",
  "Oct 12-16 Ferien",
  "Datum;Termin\n12.10.-16.10.;Ferien",
])("the end of the span in %j is no time, year or title", (text) => {
  expect(read(text).items).toMatchObject([{ kind: "break", name: "Ferien", start: "2026-10-12", end: "2026-10-16" }]);
});

test("a typed line with no time keeps its title", () => {
  const { items } = read("Sa., 24.10., 10:30 Uhr: TSV Au (A)\nSa., 05.12., Weihnachtsfeier");
  expect(items).toMatchObject([{ opponent: "TSV Au" }, { title: "Weihnachtsfeier" }]);
});

test.each([
  ["24.10. 10-13 Uhr Spielfest", { type: "tournament", time: "10:00", durationMin: 180 }],
  ["24.10. 10:30 TSV Au (A), Treffen 9:45", { opponent: "TSV Au", time: "10:30", meetTime: "09:45" }],
  ["1. 24.10. 10:30 TSV Au (A) Treffen 9:45 Uhr", { opponent: "TSV Au", time: "10:30", meetTime: "09:45" }],
  ["Sa., 24.10.2026, 10:30 Uhr: TSV Au (A), Treff 9:45", { opponent: "TSV Au", time: "10:30", meetTime: "09:45" }],
  ["Oct 24, 10:30am vs TSV Au, meet at 9:45am", { opponent: "TSV Au", time: "10:30", meetTime: "09:45" }],
  ["24.10. Eltern-Treffen 19:00", { time: "19:00", meetTime: undefined }],
  ["24.10.26 - 10.10 TSV Au (A)", { type: "match", time: "10:10" }],
  ["24.10.-26.10. Trainingslager", { type: "other", title: "Trainingslager", durationMin: 3 * 1440 }],
])("reads the line %j", (text, facts) => {
  expect(read(text).items).toMatchObject([{ day: "2026-10-24", ...facts }]);
});
