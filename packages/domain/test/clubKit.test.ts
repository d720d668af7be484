import { clubKitOf } from "../src/match";

const kitOf = (...teams) => clubKitOf({ clubKit: {} }, teams);

test.each([
  [["SV Eichtal Herren", "SV Eichtal U9"], "SV Eichtal"],
  [["SV Eichtal II", "SV Eichtal"], "SV Eichtal"],
  [["SV Eichtal", "SV Nordheim"], "SV Eichtal"],
  [["U13"], "U13"],
])("without a kit, the club of %j is called %s", (names, club) => {
  expect(kitOf(...names.map((name) => ({ name }))).name).toBe(club);
});

test("without a kit, the club takes the name and the crest that any of its teams has", () => {
  const kit = kitOf({ name: "U11" }, { name: "U13", crestUri: "/media/crest" }, { name: "U15", clubName: "FC Nord" });
  expect(kit).toMatchObject({ name: "FC Nord", crestUri: "/media/crest" });
});
