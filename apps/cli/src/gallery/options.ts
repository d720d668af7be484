import { parseArgs } from "node:util";
import { colorSchema, LANGUAGES, type Language } from "@coach/domain";
import { FORMATS, type Format } from "@coach/graphics";

export interface GalleryOptions {
  out: string;
  formats: Format[];
  home?: string;
  away?: string;
  language: Language;
  colors?: [string, string];
}

const USAGE =
  "Usage: npm run -s gallery -- --out DIR [--format post|square|story] [--home NAME] [--away NAME] [--language en|de] [--colors '#rrggbb,#rrggbb']";

function refuse(reason: string): never {
  throw new Error(`${reason}\n${USAGE}`);
}

function parseColors(text: string): [string, string] {
  const [first = "", second = ""] = text.split(",");
  if (![first, second].every((color) => colorSchema.safeParse(color).success)) refuse(`"${text}" is not two colours.`);
  return [first, second];
}

export function parseOptions(args: string[]): GalleryOptions {
  const text = { type: "string" } as const;
  const { values } = parseArgs({
    args,
    options: { out: text, format: text, home: text, away: text, language: text, colors: text },
  });
  const formats = (Object.keys(FORMATS) as Format[]).filter((format) => format === (values.format ?? format));
  if (!formats.length) refuse(`There is no format "${values.format}".`);
  return {
    out: values.out || refuse("--out is missing."),
    formats,
    home: values.home?.trim() || undefined,
    away: values.away?.trim() || undefined,
    language:
      LANGUAGES.find((language) => language === (values.language ?? "en")) ??
      refuse(`There is no language "${values.language}".`),
    colors: values.colors === undefined ? undefined : parseColors(values.colors),
  };
}
