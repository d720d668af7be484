// The chat API of llama.cpp's server, as its tools/server/README.md describes it.
import { z } from "zod";
import type { Env } from "../config/env";

const MAX_TOKENS = 700;

export interface ChatMessage {
  role: "system" | "user";
  content: string;
}

const completionSchema = z.object({
  choices: z.tuple(
    [z.object({ message: z.object({ content: z.string().nullish() }), finish_reason: z.string().nullish() })],
    z.unknown(),
  ),
});

/** Its message names the cause and holds nothing that a coach typed, so it may be logged. */
export class ChatError extends Error {}

export async function completeChat(
  { AI_BASE_URL = "", AI_API_KEY, AI_MODEL }: Env,
  messages: ChatMessage[],
  signal: AbortSignal,
): Promise<{ text: string; cutShort: boolean }> {
  // llama.cpp prints its address without `/v1`, and its examples give it with.
  const response = await fetch(`${AI_BASE_URL.replace(/(\/v1)?\/*$/, "")}/v1/chat/completions`, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...(AI_API_KEY && { Authorization: `Bearer ${AI_API_KEY}` }) },
    body: JSON.stringify({
      model: AI_MODEL,
      messages,
      max_tokens: MAX_TOKENS,
      temperature: 0.5,
      // Thinking would use up the few seconds that a coach waits.
      chat_template_kwargs: { enable_thinking: false },
    }),
    redirect: "error",
    signal,
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw new ChatError(`it answered ${response.status}`);
  }
  const { data } = completionSchema.safeParse(await response.json());
  if (!data) throw new ChatError("its answer is no chat completion");
  const [{ message, finish_reason }] = data.choices;
  // With `--reasoning-format none`, thoughts stay in the content.
  const text = (message.content ?? "").replace(/<think>[\s\S]*?(<\/think>|$)/, "");
  return { text, cutShort: finish_reason === "length" };
}
