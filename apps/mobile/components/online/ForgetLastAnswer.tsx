import { useEffect } from "react";
import { useLastAnswer } from "@/hooks/online/useLastAnswer";
import { useAppSelector } from "@/store/hooks";
import { selectTeams } from "@/store/selectors";

/** An answer can quote a team's notes, so it leaves the device with that team, and no later backup holds it. */
export function ForgetLastAnswer(): null {
  const [last, setLast] = useLastAnswer();
  const teamGone = useAppSelector((state) => last && !selectTeams(state).some(({ id }) => id === last.teamId));
  useEffect(() => {
    if (teamGone) setLast(undefined);
  }, [teamGone, setLast]);
  return null;
}
