import type { Drawing } from "@coach/graphics";
import { fromByteArray, toByteArray } from "base64-js";
import { looksBlank } from "./blank";
import { picturesIn } from "./scene";

const SAMPLE_SIDE = 64;

/** An SVG that is drawn as an image may load nothing, so its pictures go inside it. */
async function withPicturesInline(svg: string): Promise<string> {
  let inlined = svg;
  for (const href of picturesIn(svg)) {
    const bytes = new Uint8Array(await (await fetch(href)).arrayBuffer());
    const type = bytes[0] === 0x89 ? "png" : "jpeg";
    inlined = inlined.replaceAll(` href="${href}"`, ` href="data:image/${type};base64,${fromByteArray(bytes)}"`);
  }
  return inlined;
}

/** A blob would take a trip through the browser's main process, and `decode()` would wait for the next frame. */
function imageOf(svg: string): Promise<HTMLImageElement> {
  const src = `data:image/svg+xml;base64,${fromByteArray(new TextEncoder().encode(svg))}`;
  return new Promise((resolve, onerror) => {
    const image: HTMLImageElement = Object.assign(new Image(), { onload: () => resolve(image), onerror, src });
  });
}

function drawOn(source: CanvasImageSource, width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  // The pixels are read back at once, which is quicker where they never went to the graphics card.
  const context = canvas.getContext("2d", { willReadFrequently: true, alpha: false });
  if (!context) throw new Error("The browser gave no canvas");
  context.drawImage(source, 0, 0, width, height);
  return context;
}

/** The drawing as a PNG of its own size. It fails rather than give a blank one. */
export async function rasterize({ svg, width, height }: Drawing): Promise<Uint8Array> {
  const { canvas } = drawOn(await imageOf(await withPicturesInline(svg)), width, height);
  try {
    const sample = drawOn(canvas, SAMPLE_SIDE, SAMPLE_SIDE).getImageData(0, 0, SAMPLE_SIDE, SAMPLE_SIDE);
    if (looksBlank(sample.data)) throw new Error("The canvas is blank");
    // `toBlob` encodes only while the page is idle, which it is not with a spinner turning.
    const [, png] = canvas.toDataURL("image/png").split(",");
    if (!png) throw new Error("The canvas gave no PNG");
    return toByteArray(png);
  } finally {
    // Safari counts a canvas against its limit until it is emptied.
    canvas.width = 0;
  }
}
