// Every picture of a shared team is fetched as soon as a record mentions it, so that it is there offline.
import { codeOf, Lifetime, sharedMediaIds, startTask, type Task } from "@coach/sync";
import { AppState } from "react-native";
import { localStore } from "@/services/localStore";
import { saveMedia } from "@/services/media";
import { mediaFiles } from "@/services/mediaFiles";
import { sendAs } from "./apiClient";
import { currentSession, type Session } from "./session";
import { timers } from "./timers";
import { releasePicture } from "./unusedPictures";

const DOWNLOAD_TIMEOUT_MS = 180_000;
const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 60_000;
const LESS_THAN_SIGN = 0x3c;

/** False while the server lacks it: a record can arrive before its picture has been uploaded. */
async function download(session: Session, mediaUri: string): Promise<boolean> {
  try {
    const request = { path: mediaUri, responseType: "arraybuffer", timeoutMs: DOWNLOAD_TIMEOUT_MS } as const;
    const bytes = new Uint8Array((await sendAs(session, request)) as ArrayBuffer);
    // A Wi-Fi's sign-in page must not be kept as the picture.
    if (bytes.length === 0 || bytes.subarray(0, 2).includes(LESS_THAN_SIGN)) return false;
    await saveMedia(mediaUri, bytes);
    releasePicture(mediaUri);
    return true;
  } catch (error) {
    if (codeOf(error) === "not_found") return false;
    throw error;
  }
}

export function startDownloads(): Task {
  let misses = 0;
  const task = startTask(new Lifetime(), timers, async () => {
    const session = currentSession();
    if (!session || AppState.currentState === "background") return "idle";
    const stored = new Set(await mediaFiles.list());
    let complete = true;
    for (const mediaId of await sharedMediaIds(localStore())) {
      const mediaUri = `/media/${mediaId}`;
      if (!stored.has(mediaUri) && !(await download(session, mediaUri))) complete = false;
    }
    return complete ? "idle" : Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** misses++);
  });
  return {
    wake() {
      misses = 0;
      task.wake();
    },
  };
}
