import { diagramSchema } from "@coach/domain";
import { tacticCardsFor } from "../src/tactics";

const SIZES = [3, 4, 5, 6, 7, 8, 9, 10, 11];
const allCards = [...new Set(SIZES.flatMap(tacticCardsFor))];
const ofKind = (cards, kind) => cards.filter((card) => card.kind === kind);

test.each(["attack", "press"])("there are at least six %s cards, and two for every team size", (kind) => {
  expect(ofKind(allCards, kind).length).toBeGreaterThanOrEqual(6);
  for (const size of SIZES) expect(ofKind(tacticCardsFor(size), kind).length).toBeGreaterThanOrEqual(2);
});

test("ids and texts are all different", () => {
  const texts = allCards.flatMap(({ id, title, description }) => [
    id,
    title.en,
    title.de,
    description.en,
    description.de,
  ]);
  expect(new Set(texts).size).toBe(texts.length);
});

test.each(allCards)("$id has a valid diagram that its smallest team can fill", ({ diagram, minPlayersASide }) => {
  const { items } = diagramSchema.parse(diagram);
  for (const side of ["us", "them"]) {
    const players = items.filter((item) => item.side === side).length;
    expect(players).toBeGreaterThanOrEqual(2);
    expect(players).toBeLessThanOrEqual(minPlayersASide);
  }
});
