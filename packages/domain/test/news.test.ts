import { addDays } from "../src";
import { editionOf } from "../src/news";

const article = (id, fields?) => ({ id, title: id, summary: "", modelWritten: true, markdown: "", ...fields });
const library = ["training", "tactics", "youth"].flatMap((category) =>
  [1, 2].map((number) => article(`${category}${number}`, { category })),
);
const idsOn = (articles, day) => editionOf(articles, day).map(({ id }) => id);

test("each day features another article, of another category, until all have had their turn", () => {
  const featured = [0, 1, 2, 3, 4, 5].map((days) => editionOf(library, addDays("2027-01-01", days))[0]);
  expect(new Set(featured).size).toBe(6);
  expect(featured.filter((each, index) => each.category === featured[index - 1]?.category)).toEqual([]);
  expect(idsOn(library, "2027-01-02").slice(0, 2)).toEqual([featured[1].id, featured[0].id]);
});

test("a dated article appears on its day as the featured one, and then stays near the top", () => {
  const articles = [...library, article("dated", { date: "2027-01-10" })];
  expect(idsOn(articles, "2027-01-09")).not.toContain("dated");
  expect(idsOn(articles, "2027-01-10")[0]).toBe("dated");
  expect(idsOn(articles, "2027-01-11").indexOf("dated")).toBe(1);
  expect(idsOn(articles, "2027-01-11")).toHaveLength(7);
  expect(idsOn([], "2027-01-11")).toEqual([]);
});
