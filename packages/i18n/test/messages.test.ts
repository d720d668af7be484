import * as features from "../src/locales";

const flatten = (tree, prefix) =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[`${prefix}.${key}`, value]] : flatten(value, `${prefix}.${key}`),
  );
const placeholders = (text) => [...new Set(text.match(/{{[^}]+}}/g))].sort();
const shapeOf = (tree, name) => Object.fromEntries(flatten(tree, name).map(([key, text]) => [key, placeholders(text)]));

describe.each(Object.entries(features))("%s", (name, { en, de, punk }) => {
  test("German has the keys and placeholders of English", () => {
    expect(shapeOf(de, name)).toEqual(shapeOf(en, name));
  });

  test("punk rewords the same keys in both languages, and keeps their placeholders", () => {
    expect(shapeOf(punk?.de ?? {}, name)).toEqual(shapeOf(punk?.en ?? {}, name));
    expect(shapeOf(en, name)).toMatchObject(shapeOf(punk?.en ?? {}, name));
  });
});
