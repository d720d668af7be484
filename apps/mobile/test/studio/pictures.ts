import { Resvg } from "@resvg/resvg-js";

export function render(svg, width) {
  return new Resvg(svg, { fitTo: { mode: "width", value: width }, font: { loadSystemFonts: false } }).render();
}

/** A PNG of 64 by 64 pixels, in base64. */
export function pngOf(shapes) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">${shapes}</svg>`;
  return render(svg, 64).asPng().toString("base64");
}

export const PICTURE = pngOf('<path d="M0 0h64v64H0Z" fill="#c00"/><circle cx="24" cy="32" r="20" fill="#fff"/>');
