import { format } from "node:util";
import { drillSchema, PERSONAL, setRecord } from "@coach/domain";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { captureOwnerStack } from "react";
import { i18n } from "@/lib/i18n";
import { navigationRef, openTab } from "@/navigation/actions";
import { featureScreens } from "@/navigation/features";
import { linking } from "@/navigation/linking";
import { loadEngine } from "@/services/studio/engine";
import { loadBuiltinDrills } from "@/services/training/builtinDrills";
import { store } from "@/store";
import { save } from "@/store/save";
import { selectActiveTeam, selectRecords } from "@/store/selectors";
import { deviceChanged } from "@/store/slices/device";
import { openLink, settle, startDemo } from "./support/coach";
import { ignoredInsets, layOut, webOnlyParts } from "./support/nativeTree";

// With no sizes, a list would render each of its hundreds of rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 358, height: 640 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 358, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 358, height: 100 }),
}));

/** Records of the demo team for the params in a path. One with no entry here opens as a record that is not found. */
async function paramsByScreen() {
  const records = selectRecords(store.getState(), selectActiveTeam(store.getState()).id);
  const training = { eventId: Object.keys(records.event).find((id) => id.startsWith("trainings")) };
  const [drill] = await loadBuiltinDrills("en");
  await act(() => save([setRecord(PERSONAL, "drill", "mine", drillSchema.parse({ ...drill, source: "mine" }))]));
  const usual = {
    eventId: "match-21",
    playerId: "player-10",
    periodId: Object.keys(records.focusPeriod)[0],
    drillId: "mine",
    bookId: "match-day",
    type: "announcement",
  };
  return (name) => ({ ...usual, ...(name === "Session" && training) });
}

function collectConsoleErrors() {
  const errors = [];
  jest.spyOn(console, "error").mockImplementation((...parts) => {
    // The app's own timers go on between the test's steps.
    if (!/\bact\(/.test(parts[0]))
      errors.push(format(...parts).slice(0, 400) + (captureOwnerStack() ?? "").slice(0, 600));
  });
  return errors;
}

/** Returns to the tabs, and says yes where a screen asks whether to discard its draft. */
async function closeScreens() {
  await act(async () => openTab("More"));
  const discard = screen.queryByText(i18n.t("common.discard.confirm"));
  if (discard) await act(async () => fireEvent.press(discard));
}

test("every screen renders with a season's data, clear of the edges and with nothing that only a browser takes", async () => {
  const errors = collectConsoleErrors();
  await startDemo();
  await loadEngine();
  act(() => store.dispatch(deviceChanged({ premium: true })));
  const paramsOf = await paramsByScreen();
  const tabs = Object.entries(linking.config.screens.Tabs.screens).map(([name, path]) => ({ name, path }));

  const faults = errors.splice(0).map((error) => `Start: ${error}`);
  for (const { name, path } of [...tabs, ...featureScreens]) {
    const link = path.replace(/:(\w+)\??/g, (_, param) => paramsOf(name)[param] ?? "unknown");
    await openLink(link);
    const opened = navigationRef.getCurrentRoute().name;
    layOut();
    await settle();

    const shows = (key) => screen.queryByText(i18n.t(key)) !== null;
    const found = [
      ...errors.splice(0),
      ...(["Home", "UnknownLink"].includes(opened) && name !== opened ? ["its link leads nowhere"] : []),
      ...(shows("common.crash.title") ? ["it crashed"] : []),
      ...(shows("common.gone.title") && !link.includes("unknown") ? ["it did not find its record"] : []),
      ...webOnlyParts(),
      ...ignoredInsets(),
    ];
    faults.push(...[...new Set(found)].map((fault) => `${name}: ${fault}`));
    await closeScreens();
  }
  expect(faults).toEqual([]);
}, 600_000);
