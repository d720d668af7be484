import { useCallback, useEffect, useRef, useState } from "react";
import { holdUnload } from "@/services/page";

const PAUSE_MS = 500;

/** A text that saves itself after a pause and on leaving. What is typed stays on screen until it is stored. */
export function useAutosavedText(
  stored: string,
  write: (text: string) => Promise<boolean>,
): { value: string; onChange(text: string): void; onBlur(): void } {
  const [draft, setDraft] = useState<string>();
  const unsaved = useRef<string>(undefined);
  const writer = useRef(write);
  writer.current = write;

  const flush = useCallback(async (): Promise<void> => {
    const text = unsaved.current;
    if (text === undefined || !(await writer.current(text)) || unsaved.current !== text) return;
    unsaved.current = undefined;
    setDraft(undefined);
  }, []);

  useEffect(() => {
    if (draft === undefined) return;
    const timer = setTimeout(flush, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draft, flush]);
  useEffect(() => () => void flush(), [flush]);
  const waiting = draft !== undefined;
  useEffect(() => (waiting ? holdUnload() : undefined), [waiting]);

  return {
    value: draft ?? stored,
    onChange: (text) => {
      unsaved.current = text;
      setDraft(text);
    },
    onBlur: flush,
  };
}
