import { addDays } from "@coach/domain";
import { tipOfTheDay } from "../src/tips";

const sixtyDays = Array.from({ length: 60 }, (_, index) => tipOfTheDay(addDays("2027-12-01", index)));

test("sixty days bring sixty tips, each worded differently in both tones and languages", () => {
  const texts = sixtyDays.flatMap(({ normal, punk }) => [normal.en, normal.de, punk.en, punk.de]);
  expect(new Set(texts).size).toBe(240);
  expect(texts.filter((text) => text.length < 20 || text.length > 120)).toEqual([]);
});

test("a day keeps its tip, also before 1970", () => {
  expect(tipOfTheDay("2027-12-01")).toBe(sixtyDays[0]);
  expect(tipOfTheDay("1969-12-30").normal.en).toEqual(expect.any(String));
});
