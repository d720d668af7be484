import type { Brand } from "../facts";

/** Takes a whole key, such as `graphics.labels.date`. */
export type Translate = (key: string, values?: Record<string, string | number>) => string;

export type TextKey =
  | "headline"
  | "tagline"
  | "competition"
  | "home"
  | "away"
  | "opponent"
  | "date"
  | "time"
  | "when"
  | "place"
  | "venue"
  | "note"
  | "club"
  | "title"
  | "name"
  | "firstName"
  | "hashtags"
  | "bench"
  | "role"
  | "season";
export type TextEdits = Partial<Record<TextKey, string>>;

/** The longest text that a coach can put in a template's place. */
export const MAX_TEXT_LENGTH = 120;

/** Words to draw. With a `key`, the coach can edit them; `short` stands in where they would be too small. */
export type Copy = string | { text: string; short?: string; key?: TextKey };

export interface Wording {
  brand: Brand;
  /** Takes a key under `graphics`. */
  t: Translate;
  /** The coach's edit, or else the text. Nothing, for a missing fact. */
  editable(key: TextKey, text: string | undefined, short?: string): Copy | undefined;
}

export function textOf(copy: Copy | undefined): string {
  return typeof copy === "object" ? copy.text : (copy ?? "");
}

export function plainText(text: string): string {
  return text.replaceAll("\u200b", "");
}

export function joined(parts: readonly (Copy | undefined)[], separator = " · "): string {
  return parts.map(textOf).filter(Boolean).join(separator);
}

export function createWording(brand: Brand, translate: Translate, edits: TextEdits = {}): Wording {
  return {
    brand,
    t: (key, values) => translate(`graphics.${key}`, values),
    editable(key: TextKey, text: string | undefined, short?: string): Copy | undefined {
      if (!text?.trim()) return undefined;
      const edit = edits[key];
      return edit === undefined ? { key, text, short } : { key, text: edit.slice(0, MAX_TEXT_LENGTH) };
    },
  };
}
