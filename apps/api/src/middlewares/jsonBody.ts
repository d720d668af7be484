import express, { type RequestHandler } from "express";

/** Put it after `requireUser`, so that a stranger's body is never parsed. */
export function jsonBody(limitBytes = 64 * 1024): RequestHandler {
  return express.json({ limit: limitBytes });
}
