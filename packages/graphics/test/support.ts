import { readFileSync } from "node:fs";
import { i18nOptions } from "@coach/i18n";
import { Resvg } from "@resvg/resvg-js";
import { createInstance } from "i18next";
import { createFonts, FONT_FILES, renderGraphic, TEMPLATES } from "../src";
import { sampleBrand, sampleFacts } from "../src/samples";

const fonts = createFonts(
  Object.fromEntries(Object.entries(FONT_FILES).map(([name, file]) => [name, readFileSync(require.resolve(file))])),
);
const i18n = createInstance();
i18n.init({ ...i18nOptions, lng: "en" });

export const VOICES = ["en", "de", "en-Punk", "de-Punk"];
export const translator = (voice) => i18n.getFixedT(voice);
export const templateById = (id) => TEMPLATES.find((template) => template.id === id);

export function draw(template, { voice = "en", ...request } = {}) {
  const defaults = { format: "post", facts: sampleFacts(template.purpose), brand: sampleBrand };
  return renderGraphic({ template, fonts, t: translator(voice), ...defaults, ...request });
}

export const wordsOn = (drawing) => drawing.texts.map(({ text }) => text).join(" ");

export function rasterize(svg, width) {
  return new Resvg(svg, { fitTo: { mode: "width", value: width }, font: { loadSystemFonts: false } }).render();
}

export function flatImage(color) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"><path d="M0 0h8v8H0Z" fill="${color}"/></svg>`;
  return `data:image/png;base64,${rasterize(svg, 8).asPng().toString("base64")}`;
}
