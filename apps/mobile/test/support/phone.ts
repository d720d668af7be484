// Makes Jest as much like a phone as it can be: real SQL, stand-ins for the native modules, and nothing that Hermes lacks.
require("react-native-reanimated").setUpTests();

jest.mock("react-native-safe-area-context", () => {
  const mock = require("react-native-safe-area-context/jest/mock").default;
  return { ...mock, initialWindowMetrics: { ...mock.initialWindowMetrics, insets: require("./insets").INSETS } };
});
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
jest.mock("expo-haptics");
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
jest.mock("@/services/studio/assets", () => ({
  readAsset: async (path) => Uint8Array.from(require("node:fs").readFileSync(path)).buffer,
}));

// Notices about the insides of libraries, which would bury every test's own output.
const NOISE = /^(SafeAreaView has been|sql\.js: the asm|Couldn't find the scrollable)/;
const warn = console.warn;
console.warn = (...parts) => NOISE.test(parts[0]) || warn(...parts);

require("./hermes");
