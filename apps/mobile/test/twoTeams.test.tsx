import { act, fireEvent, screen } from "@testing-library/react-native";
import { navigationRef } from "@/navigation/actions";
import { store } from "@/store";
import { selectActiveTeam } from "@/store/selectors";
import { addDemoTeam, eraseTeam } from "@/store/teams";
import { openLink, PATIENT, settle, startDemo } from "./support/coach";

const activeTeamId = () => selectActiveTeam(store.getState()).id;
const openScreens = () => navigationRef.getRootState().routes.map(({ name }) => name);
const typeName = async (name) => fireEvent.changeText(await screen.findByLabelText("First name", {}, PATIENT), name);

test("a form never ends up in another team, by a reminder or by the loss of its own", async () => {
  await startDemo();
  const first = activeTeamId();
  await act(addDemoTeam);
  const second = activeTeamId();
  const reminder = `event/match-21?teamId=${first}`;

  await openLink("player-form");
  await typeName("Mia");
  await openLink(reminder);
  await screen.findByText(/Finish here first/, {}, PATIENT);
  expect([activeTeamId(), openScreens()]).toEqual([second, ["Tabs", "PlayerForm"]]);
  expect(screen.getByLabelText("First name").props.value).toBe("Mia");

  await typeName("");
  await openLink(reminder);
  expect([activeTeamId(), openScreens()]).toEqual([first, ["Tabs", "MatchPlan"]]);

  await openLink("player-form");
  await typeName("Mia");
  await act(() => eraseTeam(first));
  await settle();
  expect([activeTeamId(), openScreens()]).toEqual([second, ["Tabs"]]);
});
