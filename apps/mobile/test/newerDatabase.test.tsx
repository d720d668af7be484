import { createMemoryDriver } from "@coach/sync/testing";
import { render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import { PATIENT } from "./support/coach";

test("a database from a newer version is left as it is, and the coach is told to update", async () => {
  const { exec, run, all } = await createMemoryDriver();
  await exec("CREATE TABLE records (name TEXT); INSERT INTO records VALUES ('Mia'); PRAGMA user_version = 99;");
  const contents = () =>
    Promise.all(
      ["SELECT sql FROM sqlite_schema", "SELECT * FROM records", "PRAGMA user_version"].map((sql) => all(sql, [])),
    );
  const before = await contents();
  jest
    .spyOn(require("expo-sqlite"), "openDatabaseAsync")
    .mockResolvedValue({ execAsync: exec, runAsync: run, getAllAsync: all });

  render(<App />);
  expect(await screen.findByText("Update the app", {}, PATIENT)).toBeTruthy();
  expect(screen.queryByLabelText("Team name")).toBeNull();
  expect(await contents()).toEqual(before);
});
