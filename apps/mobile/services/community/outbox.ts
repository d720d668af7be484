// Publishing, unpublishing and likes wait here, in AsyncStorage, until the server has them. Each may be sent twice:
// the server knows a publication by its key, and refuses a second like.
import { communityDrillSchema, likeReplySchema, publishRequestSchema, type Shelf } from "@coach/domain/api";
import { codeOf, Lifetime, startTask, type Task } from "@coach/sync";
import { z } from "zod";
import { i18n } from "@/lib/i18n";
import { callApi, messageOf } from "@/services/sync/apiClient";
import { currentSession } from "@/services/sync/session";
import { timers } from "@/services/sync/timers";
import { showToast } from "@/services/toast";
import { forgetDrill, outdated, remember, reviseDrills } from "./cache";
import { storedValue } from "./storedValue";

/** The `target` of a like is a community drill's id, and otherwise the key of the coach's own drill. */
const errandSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("publish"), target: z.string(), drill: publishRequestSchema }),
  z.object({ kind: z.enum(["unpublish", "like"]), target: z.string() }),
]);
export type Errand = z.infer<typeof errandSchema>;

const FINAL_REFUSALS = ["invalid", "too_large", "quota_exceeded", "not_found", "own_drill"];

/** An errand waits for the account that gave it. */
export const outbox = storedValue(
  "community.outbox",
  z.array(z.object({ userId: z.string(), errand: errandSchema })),
  [],
);

let task: Task | undefined;

/** Replaces what still waits for the same target. */
export async function sendWhenOnline(errand: Errand): Promise<void> {
  const userId = currentSession()?.user.id;
  if (!userId) return;
  await outbox
    .change((waiting) => [
      ...waiting.filter((other) => other.userId !== userId || other.errand.target !== errand.target),
      { userId, errand },
    ])
    .catch(() => showToast(i18n.t("community.notStored"), { tone: "danger" }));
  wakeOutbox();
}

async function shelve(key: string, entries: Shelf["published"]): Promise<void> {
  await remember(({ shelf = { published: [], hiddenAuthors: 0 } }) => ({
    shelf: { ...shelf, published: [...shelf.published.filter((entry) => entry.key !== key), ...entries] },
  }));
  outdated.emit();
}

async function like(drillId: string): Promise<void> {
  const reply = await callApi({ method: "POST", path: `/drills/${drillId}/like` }, likeReplySchema).catch(
    async (error: unknown) => {
      if (codeOf(error) === "not_found") await forgetDrill(drillId);
      if (codeOf(error) !== "already_liked") throw error;
    },
  );
  await reviseDrills((drill) =>
    drill.id === drillId ? { ...drill, liked: true, likes: reply?.likes ?? drill.likes + Number(!drill.liked) } : drill,
  );
}

async function run(errand: Errand): Promise<void> {
  const key = errand.target;
  if (errand.kind === "publish") {
    const body = { ...errand.drill, key };
    const { likes } = await callApi({ method: "POST", path: "/drills", body }, communityDrillSchema);
    await shelve(key, [{ key, likes }]);
  } else if (errand.kind === "unpublish") {
    await callApi({ method: "DELETE", path: `/drills/mine/${key}` }, z.object({}));
    await reviseDrills((drill) => (drill.key === key ? undefined : drill));
    await shelve(key, []);
  } else {
    await like(errand.target);
  }
}

async function runNext(): Promise<"again" | "idle"> {
  const next = (await outbox.read()).find(({ userId }) => userId === currentSession()?.user.id);
  if (!next) return "idle";
  const { errand } = next;
  try {
    await run(errand);
  } catch (error) {
    if (!FINAL_REFUSALS.some((code) => code === codeOf(error))) throw error;
    const reason = messageOf(error);
    const title = errand.kind === "publish" && errand.drill.title;
    showToast(title ? i18n.t("community.refused", { title, reason }) : reason, { tone: "danger" });
  }
  await outbox.change((waiting) => waiting.filter((other) => other !== next));
  return "again";
}

/** Sends what waits, in order. Whatever fails for a reason that can pass is tried again, without limit. */
export function wakeOutbox(): void {
  task ??= startTask(new Lifetime(), timers, runNext);
  task.wake();
}
