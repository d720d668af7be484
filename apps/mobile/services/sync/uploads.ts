// The server names the pictures that it lacks in its reply to a push. They wait here, in AsyncStorage, until it has them.
import { uploadResponseSchema } from "@coach/domain/api";
import { codeOf, Lifetime, startTask, type Task } from "@coach/sync";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { store } from "@/store";
import { selectTeamStatus, syncChanged, type Upload } from "@/store/slices/sync";
import { callApi } from "./apiClient";
import { formFile } from "./formFile";
import { timers } from "./timers";

const UPLOADS_KEY = "uploads";
const UPLOAD_TIMEOUT_MS = 180_000;
const FINAL_REFUSALS = ["too_large", "quota_exceeded", "not_an_image", "invalid"];

let task: Task | undefined;

const queued = (): Upload[] => store.getState().sync.uploads;
const isSame = (a: Upload, b: Upload): boolean => a.teamId === b.teamId && a.mediaId === b.mediaId;

function storeQueue(uploads: Upload[]): Promise<void> {
  store.dispatch(syncChanged({ uploads }));
  return AsyncStorage.setItem(UPLOADS_KEY, JSON.stringify(uploads));
}

export async function queueUploads(teamId: string, mediaIds: string[]): Promise<void> {
  const added = mediaIds.map((mediaId) => ({ teamId, mediaId }));
  await storeQueue([...queued().filter((upload) => !added.some((other) => isSame(upload, other))), ...added]);
  task?.wake();
}

export async function retryUploads(): Promise<void> {
  await storeQueue(queued().map(({ teamId, mediaId }) => ({ teamId, mediaId })));
  task?.wake();
}

/** For pictures that are gone from this device, or that the coach has given up on sending. */
export function dropUploads(mediaIds: string[]): Promise<void> {
  return storeQueue(queued().filter(({ mediaId }) => !mediaIds.includes(mediaId)));
}

/** The uploads of another account's teams wait, as those teams have no status. */
function isSendable({ teamId, refused }: Upload): boolean {
  const team = selectTeamStatus(store.getState(), teamId);
  return !refused && team !== undefined && team.role !== "viewer" && !team.problem;
}

async function upload({ teamId, mediaId }: Upload): Promise<void> {
  // Another member added the picture, and will send it.
  const file = await formFile(`/media/${mediaId}`);
  if (!file) return;
  const body = new FormData();
  body.append("teamId", teamId);
  body.append("id", mediaId);
  body.append("file", file);
  await callApi({ method: "POST", path: "/media", body, timeoutMs: UPLOAD_TIMEOUT_MS }, uploadResponseSchema);
}

async function uploadNext(): Promise<"again" | "idle"> {
  const next = queued().find(isSendable);
  if (!next) return "idle";
  const others = (): Upload[] => queued().filter((other) => !isSame(other, next));
  try {
    await upload(next);
    await storeQueue(others());
  } catch (error) {
    const refused = FINAL_REFUSALS.find((code) => code === codeOf(error));
    // To the back of the queue, so that one bad picture blocks no other.
    await storeQueue([...others(), { ...next, refused }]);
    if (!refused) throw error;
  }
  return "again";
}

export async function startUploads(): Promise<Task> {
  store.dispatch(syncChanged({ uploads: JSON.parse((await AsyncStorage.getItem(UPLOADS_KEY)) ?? "[]") }));
  task = startTask(new Lifetime(), timers, uploadNext);
  return task;
}
