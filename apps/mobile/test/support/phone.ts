// Makes Jest as much like a phone as it can be: real SQL, stand-ins for the native modules, and nothing that Hermes lacks.
require("react-native-reanimated").setUpTests();

jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => () => null);
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
jest.mock("expo-network", () => ({
  useNetworkState: () => ({ isConnected: false }),
  getNetworkStateAsync: async () => ({ isConnected: false }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `coachplanner://${path}`,
  getInitialURL: jest.fn(async () => null),
  addEventListener: () => ({ remove() {} }),
}));
jest.mock("expo-sqlite", () => ({
  async openDatabaseAsync() {
    const { exec, run, all } = await require("@coach/sync/testing").createMemoryDriver();
    return { execAsync: exec, runAsync: run, getAllAsync: all };
  },
}));
jest.mock("sql.js", () => jest.requireActual("sql.js/dist/sql-asm-memory-growth.js"));
jest.mock("@/services/notifier", () => require("./recordingNotifier"));

for (const name of ["toSorted", "toReversed", "toSpliced", "with"]) delete Array.prototype[name];
for (const name of ["PluralRules", "RelativeTimeFormat", "ListFormat", "Segmenter"]) delete Intl[name];
for (const name of ["crypto", "Buffer", "DOMParser", "Worker"]) delete globalThis[name];
