import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import axios from "axios";
import { store } from "@/store";
import { syncChanged } from "@/store/slices/sync";
import { openLink, PATIENT, press, startDemo } from "./support/coach";

const REPLIES = {
  "/news": {
    articles: [{ id: "a", title: "Warm up", summary: "", modelWritten: true, markdown: "## Why\n\n- **Cold** legs" }],
  },
  "/predictions": {
    day: "2999-01-01",
    credit: "made up",
    fixtures: [
      {
        competition: "League",
        home: "A",
        away: "B",
        forecast: { chances: { home: 0.6, draw: 0.2, away: 0.2 }, score: [2, 0], tip: { kind: "home", chance: 0.6 } },
      },
    ],
  },
};
const seen = (text) => screen.findByText(text, {}, PATIENT);

test("a phone with a damaged copy and no server asks for one, and then shows news and predictions", async () => {
  await AsyncStorage.setItem("online.news", '{"reply":');
  await startDemo();
  await openLink("news");
  await seen("Nothing loaded yet");
  expect(screen.getByRole("button", { name: /Server/ })).toBeTruthy();

  axios.defaults.adapter = async (config) => {
    const data = REPLIES[config.url.replace("https://club.example", "")];
    return { status: 200, headers: {}, config, data };
  };
  act(() => store.dispatch(syncChanged({ server: "https://club.example" })));
  await press(/Warm up/);
  await seen("Cold legs");
  expect(JSON.parse(await AsyncStorage.getItem("online.news")).reply).toEqual(REPLIES["/news"]);

  await openLink("predictions");
  await seen("A to win (60%)");
  await seen(/no earlier meeting/);
}, 300_000);
