import { DRILL_ROLES, diagramSchema, drillSchema, FOCUS_AREAS, LANGUAGES } from "@coach/domain";
import { builtinDrills } from "../src/drills";
import { HEIGHT_SCALE } from "../src/drills/sketch";

const drills = builtinDrills();
const exercises = drills.filter((drill) => drill.step === 0);
const progressions = drills.filter((drill) => drill.step > 0);

const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);
const idsOf = (list) => list.map((drill) => drill.id);
const paragraphs = (drill, language) => drill.description[language].split("\n\n");
const repeats = (values) => values.filter((value, index) => values.indexOf(value) !== index);

describe("the library", () => {
  test("holds 650 drills or more, from 130 exercises or more with four progressions each", () => {
    expect(drills.length).toBeGreaterThanOrEqual(650);
    expect(exercises.length).toBeGreaterThanOrEqual(130);
    expect(drills.map((drill) => `${drill.exerciseId} ${drill.step}`)).toEqual(
      exercises.flatMap((exercise) => range(0, 4).map((step) => `${exercise.id} ${step}`)),
    );
  });

  test("is built once", () => {
    expect(builtinDrills()).toBe(drills);
  });

  test("has unique slugs for ids", () => {
    expect(repeats(idsOf(drills))).toEqual([]);
    expect(idsOf(drills).filter((id) => !/^[a-z]+(-[a-z]+)*(-[1-4])?$/.test(id))).toEqual([]);
  });

  test("has every role, and vertical combination play", () => {
    expect(new Set(drills.map((drill) => drill.role))).toEqual(new Set(DRILL_ROLES));
    expect(exercises.filter((drill) => drill.vertical).length).toBeGreaterThanOrEqual(12);
  });

  test("gives each drill ranges that are in order", () => {
    const ascending = (...values) => values.every((value, index) => index === 0 || value >= values[index - 1]);
    const disordered = drills.filter(
      (drill) =>
        !ascending(4, drill.minPlayers, drill.maxPlayers, 24) ||
        !ascending(6, drill.minAge, drill.maxAge, 20) ||
        !ascending(5, drill.shortestMin, drill.durationMin, drill.longestMin, 40),
    );
    expect(idsOf(disordered)).toEqual([]);
  });
});

describe.each(LANGUAGES)("texts in %s", (language) => {
  const headings = {
    en: ["Set-up", "Rules", "Progression", "Coaching points"],
    de: ["Aufbau", "Ablauf", "Steigerung", "Coaching-Punkte"],
  }[language];

  test("every drill has a set-up, rules, its progression and coaching points, in whole sentences", () => {
    const incomplete = drills.filter((drill) => {
      const expected = drill.step === 0 ? headings.filter((_, index) => index !== 2) : headings;
      const found = paragraphs(drill, language).map((text) => /^([\w -]+): .{50,}[.?]”?$/.exec(text)?.[1]);
      return found.join() !== expected.join();
    });
    expect(idsOf(incomplete)).toEqual([]);
  });

  test("every set-up gives a size, or names a marked part of the pitch", () => {
    const sized = /\d m\b|\d-m-|penalty area|half a pitch|Strafraum|Spielhälfte/;
    expect(idsOf(exercises.filter((drill) => !sized.test(paragraphs(drill, language)[0])))).toEqual([]);
  });

  test("titles are unique, and short enough to publish a copy", () => {
    const titles = drills.map((drill) => drill.title[language]);
    expect(repeats(titles)).toEqual([]);
    expect(titles.filter((title) => title.length > 60)).toEqual([]);
  });

  test("no paragraph is used twice, even with other numbers", () => {
    const texts = [
      ...exercises.flatMap((drill) => paragraphs(drill, language)),
      ...progressions.map((drill) => paragraphs(drill, language)[2]),
    ];
    expect(repeats(texts.map((text) => text.replace(/\d+/g, "")))).toEqual([]);
  });

  test("no two progressions share most of their words", () => {
    const words = progressions.map(
      (drill) =>
        new Set(
          paragraphs(drill, language)[2]
            .toLowerCase()
            .match(/\p{L}{4,}/gu),
        ),
    );
    const alike = words.flatMap((one, index) =>
      words.slice(0, index).flatMap((other, otherIndex) => {
        const shared = [...one].filter((word) => other.has(word)).length;
        const mostlyShared = shared / (one.size + other.size - shared) > 0.5;
        return mostlyShared ? [`${progressions[index].id} ${progressions[otherIndex].id}`] : [];
      }),
    );
    expect(alike).toEqual([]);
  });

  test("a copy of any drill is a valid record", () => {
    const copies = drills.map((drill) => ({
      ...drill,
      title: drill.title[language],
      description: drill.description[language],
      source: "mine",
    }));
    expect(idsOf(copies.filter((copy) => !drillSchema.safeParse(copy).success))).toEqual([]);
  });
});

test("both languages give the same measurements", () => {
  const sizes = (text) => (text.match(/\d+ × \d+/g) ?? []).join();
  expect(idsOf(drills.filter(({ description }) => sizes(description.en) !== sizes(description.de)))).toEqual([]);
});

describe("diagrams", () => {
  const playersOf = (drill) => drill.diagram.items.filter((item) => item.kind === "player" && item.side !== "coach");

  test("stay on the pitch", () => {
    const spills = (item) => item.kind === "zone" && (item.x + item.width > 100 || item.y + item.height > 100);
    const off = drills.filter(({ diagram }) => !diagramSchema.safeParse(diagram).success || diagram.items.some(spills));
    expect(idsOf(off)).toEqual([]);
  });

  test("show a number of players within the drill's range", () => {
    const unfit = drills.filter((drill) => {
      const count = playersOf(drill).length;
      return count < drill.minPlayers || count > drill.maxPlayers;
    });
    expect(unfit.map((drill) => `${drill.id} ${playersOf(drill).length}/${drill.minPlayers}`)).toEqual([]);
  });

  test("show a ball and a movement", () => {
    const has = (drill, kinds) => drill.diagram.items.some((item) => kinds.includes(item.kind));
    const still = drills.filter((drill) => !has(drill, ["ball"]) || !has(drill, ["pass", "run", "dribble", "shot"]));
    expect(idsOf(still)).toEqual([]);
  });

  test("differ from exercise to exercise", () => {
    expect(repeats(exercises.map((drill) => JSON.stringify(drill.diagram)))).toEqual([]);
  });

  test("hide no piece under a player", () => {
    // In percent of the width, of which a player takes 6.
    const clearance = { player: 6, cone: 4, ball: 3.5 };
    const hidden = drills.flatMap(({ id, diagram: { pitch, items } }) =>
      items
        .filter((player) => player.kind === "player")
        .flatMap((player) =>
          items
            .filter((item) => item !== player && item.kind in clearance)
            .filter(
              (item) => Math.hypot(item.x - player.x, (item.y - player.y) * HEIGHT_SCALE[pitch]) < clearance[item.kind],
            )
            .map((item) => `${id}: ${item.kind} at ${item.x},${item.y}`),
        ),
    );
    expect(hidden).toEqual([]);
  });
});

describe("age rules", () => {
  test("no interval block is offered up to U11", () => {
    expect(idsOf(drills.filter((drill) => drill.role === "interval" && drill.minAge < 12))).toEqual([]);
  });

  test("no drill up to U11 asks for heading", () => {
    const asksForHeading = ({ description }) =>
      /Kopfb[aä]ll|köpf/.test(description.de.replace("Keine Kopfbälle", "")) ||
      /header|heading/i.test(description.en.replace("No heading", ""));
    expect(idsOf(drills.filter(asksForHeading)).length).toBeGreaterThan(0);
    expect(idsOf(drills.filter((drill) => drill.minAge <= 11 && asksForHeading(drill)))).toEqual([]);
  });
});

describe.each(range(6, 20))("at age %i, every count from 4 to 24", (age) => {
  const countsWithFewerThan = (least, wanted) =>
    range(4, 24).filter((count) => {
      const fitting = exercises.filter(
        (drill) => drill.minAge <= age && age <= drill.maxAge && drill.minPlayers <= count && count <= drill.maxPlayers,
      );
      return fitting.filter(wanted).length < least;
    });

  test.each(FOCUS_AREAS)("has three main exercises for %s", (focus) => {
    expect(countsWithFewerThan(3, (drill) => drill.role === "main" && drill.focus === focus)).toEqual([]);
  });

  test("has three warm-ups and three final games that suit the shortest session and the longest", () => {
    const spans = (role, least, most) => (drill) =>
      drill.role === role && drill.shortestMin <= least && drill.longestMin >= most;
    expect(countsWithFewerThan(3, spans("warmUp", 5, 20))).toEqual([]);
    expect(countsWithFewerThan(3, spans("finalGame", 8, 35))).toEqual([]);
  });

  if (age >= 12) {
    test("has two interval blocks", () => {
      expect(countsWithFewerThan(2, (drill) => drill.role === "interval" && drill.shortestMin <= 8)).toEqual([]);
    });
  }
});
