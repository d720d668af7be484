import { useCommunity } from "./useCommunity";

export type Publication = { state: "private" | "publishing" | "unpublishing" } | { state: "published"; likes: number };

/** Where one of the coach's own drills stands with the community, as far as this device knows. */
export function usePublication(drillId: string): Publication {
  const { shelf, waitingFor } = useCommunity();
  const waiting = waitingFor(drillId);
  if (waiting) return { state: waiting === "publish" ? "publishing" : "unpublishing" };
  const entry = shelf?.published.find(({ key }) => key === drillId);
  return entry ? { state: "published", likes: entry.likes } : { state: "private" };
}
