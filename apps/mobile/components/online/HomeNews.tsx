import { type ReactElement, useEffect, useState } from "react";

const AFTER_START_MS = 1000;

/** Keeps the teaser's code, its copy and its call out of the app's start. It stands last on Home, so nothing jumps. */
export function HomeNews(): ReactElement | null {
  const [started, setStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setStarted(true), AFTER_START_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!started) return null;
  const { NewsTeaser } = require("./NewsTeaser") as typeof import("./NewsTeaser");
  return <NewsTeaser />;
}
