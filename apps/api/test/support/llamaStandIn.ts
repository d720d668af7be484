// Stands in for llama.cpp's server. Its route, bearer key, replies and errors follow tools/server/README.md of
// ggml-org/llama.cpp. It shows how we handle those, and not that a real model accepts our request.
import { once } from "node:events";
import express from "express";

export const failure = (code, message, type) => (res) => res.status(code).json({ error: { code, message, type } });

export const completion =
  (content, finishReason = "stop") =>
  (res) =>
    res.json({
      id: "chatcmpl-1",
      object: "chat.completion",
      created: 1757141666,
      choices: [
        { index: 0, finish_reason: finishReason, message: { role: "assistant", content, reasoning_content: "Hm." } },
      ],
      usage: { completion_tokens: 48, prompt_tokens: 44, total_tokens: 92 },
      timings: { cache_n: 0, prompt_n: 44, predicted_n: 48 },
    });

export async function startLlamaStandIn(apiKey) {
  const llama = { url: "", requests: [], answer: completion("Play."), stop: () => {} };
  const server = express()
    .post("/v1/chat/completions", express.json(), (req, res) => {
      if (req.headers.authorization !== `Bearer ${apiKey}`) {
        return failure(401, "Invalid API Key", "authentication_error")(res);
      }
      llama.requests.push({ body: req.body, closed: once(res, "close") });
      llama.answer(res);
    })
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  llama.url = `http://127.0.0.1:${server.address().port}`;
  llama.stop = () => server.close().closeAllConnections();
  return llama;
}
