import { calendar, eventsOf, read } from "./support";

const titled = (...titles) =>
  calendar(
    titles.map((title, index) => `DTSTART:202610${10 + index}T110000|SUMMARY:${title.replace(/[,;]/g, "\\$&")}`),
  );
const readOne = (title) => eventsOf(titled(title), { team: "SV Talheim" })[0];

test.each([
  ["SV Talheim - FC Rot-Weiß Lind", "FC Rot-Weiß Lind", "home"],
  ["FC Rot-Weiß Lind-SV Talheim", "FC Rot-Weiß Lind", "away"],
  ["Spiel: FC Rot-Weiß Lind-SV Talheim", "FC Rot-Weiß Lind", "away"],
  ["Au-Nord – SV Talheim U13", "Au-Nord", "away"],
  ["SV Talheim : TSV Großaue II", "TSV Großaue II", "home"],
  ["Game: SV Talheim vs. Hill Town", "Hill Town", "home"],
  ["SV Talheim at Hill Town", "Hill Town", "away"],
  ["SV Talheim @ Lions", "Lions", "away"],
  ["Lions at SV Talheim", "Lions", "home"],
  ["SV Talheim vs Lions (Away)", "Lions", "away"],
  ["SV Talheim v Lions at Riverside Training Ground", "Lions", "home"],
  ["U12 League - Lions v SV Talheim", "Lions", "away"],
  ["County Cup: Lions v SV Talheim - Round 2", "Lions", "away"],
  ["[U13] SV Talheim - Lions (Kreispokal)", "Lions", "home"],
  ["⚽ D1: SV Talheim gegen 1. FC Au 10:30 Uhr", "1. FC Au", "home"],
  ["Heimspiel gegen FC Au", "FC Au", "home"],
  ["Heimspiel: FC Rot-Weiß", "FC Rot-Weiß", "home"],
  ["Heimspiel - TSV Kirchheim", "TSV Kirchheim", "home"],
  ["D1 · Auswärts bei 1. Bergheimer FC 02 1", "1. Bergheimer FC 02 1", "away"],
  ["Auswärtsspiel in Lind", "Lind", "away"],
  ["Auswärtsspiel gegen Lind", "Lind", "away"],
  ["Testspiel gg. SG Au", "SG Au", undefined],
  ["Trainingsspiel gegen SG Au", "SG Au", undefined],
  ["Home vs Hill Town", "Hill Town", "home"],
  ["Away game at Hill Town", "Hill Town", "away"],
  ["Tigers Game vs Lions", "Lions", undefined],
  ["@ Lions", "Lions", "away"],
  ["vs Camp Hill (H)", "Camp Hill", "home"],
  ["Hill Town (A)", "Hill Town", "away"],
  ["Match: Hill Town - Away", "Hill Town", "away"],
  ["SV Talheim - FC Trainingsheim", "FC Trainingsheim", "home"],
  ["SG Au - Berg-SV Talheim, Meisterschaften, Kreisliga", "SG Au - Berg", "away"],
  ["SV Talheim-SG Ober-Au, Freundschaftsspiele, FS/D/K-FS/1", "SG Ober-Au", "home"],
])("%s is a match against %s", (title, opponent, homeAway) => {
  const event = readOne(title);
  expect([event.type, event.opponent, event.homeAway, event.title]).toEqual(["match", opponent, homeAway, undefined]);
});

test.each([
  ["Practice", "training"],
  ["SV Talheim Practice at Field 3", "training"],
  ["SV Talheim - Training", "training"],
  ["Torwarttraining 17:30", "training"],
  ["Training - Spiel ohne Ball", "training"],
  ["Hallenturnier beim FC Au", "tournament"],
  ["Herbstcup", "tournament"],
  ["Funino-Festival", "tournament"],
  ["SV Talheim - Weihnachtsfeier", "other"],
  ["Team dinner at Luigi's", "other"],
  ["Kit sale - club house", "other"],
  ["Spielersitzung", "other"],
  ["Matchday 3", "match"],
])("%s is of type %s and has no opponent", (title, type) => {
  const event = readOne(title);
  expect([event.type, event.opponent, event.title]).toEqual([type, undefined, title]);
});

test.each([
  "CANCELLED: SV Talheim v Lions",
  "[Canceled] Game vs Lions",
  "SV Talheim - Lions (abgesagt)",
  "SV Talheim - Lions fällt aus",
])("%s is cancelled", (title) => expect(readOne(title)).toMatchObject({ opponent: "Lions", cancelled: true }));

test.each(["FC Au - SV Talheim (1:3)", "FC Au 1-3 SV Talheim", "FC Au v SV Talheim 1 - 3", "@ FC Au (W 3-1)"])(
  "%s was won 3 to 1",
  (title) => expect(readOne(title)).toMatchObject({ opponent: "FC Au", scoreFor: 3, scoreAgainst: 1 }),
);

test("our team is the one in every title, hyphens and a cup's age suffix notwithstanding", () => {
  const file = titled(
    "SV Au-West-SV Ober-Talheim U17, Pokale, U17 Kreispokal",
    "SV Ober-Talheim-JFG Nord-Ost, Meisterschaften, U 17 Kreisliga",
    "SV Ober-Talheim-SPIELFREI, Meisterschaften, U 17 Kreisliga",
    "SV Ober-Talheim-FC Lind 2, Meisterschaften, U 17 Kreisliga",
  );
  const { items, skipped } = read(file);
  expect(items.map(({ opponent, homeAway, competition }) => [opponent, homeAway, competition])).toEqual([
    ["SV Au-West", "away", "U17 Kreispokal"],
    ["JFG Nord-Ost", "home", "U 17 Kreisliga"],
    ["FC Lind 2", "home", "U 17 Kreisliga"],
  ]);
  expect(skipped).toMatchObject([{ reason: "bye" }]);
});

test("names with no club word are teams once one plays both at home and away", () => {
  expect(eventsOf(titled("Tigers vs Bears", "Tigers at Lions", "vs Wolves"))).toMatchObject([
    { opponent: "Bears", homeAway: "home" },
    { opponent: "Lions", homeAway: "away" },
    { opponent: "Wolves", homeAway: "home" },
  ]);
});

test("a feed that always names us first does not make every match a home match", () => {
  const events = eventsOf(titled(...["Ash", "Birch", "Cedar", "Elm", "Fir"].map((name) => `Tigers vs ${name}`)));
  expect(events.map(({ homeAway }) => homeAway)).toEqual(Array(5).fill(undefined));
});

test("a single match is a question, unless the app's own team is one of the two", () => {
  expect(read(titled("FC Au - SV Talheim")).question).toEqual({ about: "team", choices: ["SV Talheim", "FC Au"] });
  expect(eventsOf(titled("FC Au - SV Talheim"), { ownName: "Talheim U13" })).toMatchObject([{ opponent: "FC Au" }]);
});
