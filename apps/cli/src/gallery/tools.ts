import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import type { Language } from "@coach/domain";
import { createFonts, FONT_FILES, type FontName, type Fonts, type Translate } from "@coach/graphics";
import { i18nOptions } from "@coach/i18n";
import { renderAsync } from "@resvg/resvg-js";
import { createInstance } from "i18next";

export function loadFonts(): Fonts {
  const { resolve } = createRequire(import.meta.resolve("@coach/graphics"));
  const files = Object.entries(FONT_FILES).map(([name, file]) => [
    name,
    Uint8Array.from(readFileSync(resolve(file))).buffer,
  ]);
  return createFonts(Object.fromEntries(files) as Record<FontName, ArrayBuffer>);
}

export function translator(language: Language): Translate {
  const i18n = createInstance();
  i18n.init({ ...i18nOptions, lng: language });
  return (key, values) => i18n.t(key, { replace: values });
}

/** resvg leaves the system's coloured emoji blank, so the gallery brings outlined ones. */
const EMOJI_FONT = import.meta.resolve("@expo-google-fonts/noto-emoji/700Bold/NotoEmoji_700Bold.ttf");
/** By name, since resvg takes the first font that it is given for every generic family. */
const SANS_SERIF = "Arial, Liberation Sans, DejaVu Sans";

export async function rasterize(svg: string): Promise<Buffer> {
  // The system's fonts are slow to list, and only scripts that ours lack need them.
  const font = svg.includes("<text") ? { fontFiles: [fileURLToPath(EMOJI_FONT)] } : { loadSystemFonts: false };
  return (
    await renderAsync(svg.replaceAll('font-family="sans-serif"', `font-family="${SANS_SERIF}"`), { font })
  ).asPng();
}
