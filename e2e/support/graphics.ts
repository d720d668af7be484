import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { button } from "./app";

export type Rgb = [number, number, number];

/** A picture scaled to a quarter of a post, where a stroke of small print is still a pixel wide. */
export interface Pixels {
  size: [width: number, height: number];
  rgba: Uint8Array;
}

const [WIDTH, HEIGHT] = [270, 338];

export async function pixelsOf(page: Page, png: Buffer): Promise<Pixels> {
  const rgba = await page.evaluate(
    async ([base64, resizeWidth, resizeHeight]) => {
      const file = await (await fetch(`data:image/png;base64,${base64}`)).blob();
      const context = new OffscreenCanvas(resizeWidth, resizeHeight).getContext("2d");
      context?.drawImage(await createImageBitmap(file, { resizeWidth, resizeHeight, resizeQuality: "high" }), 0, 0);
      return context?.getImageData(0, 0, resizeWidth, resizeHeight).data.join() ?? "";
    },
    [png.toString("base64"), WIDTH, HEIGHT] as const,
  );
  return { size: [png.readUInt32BE(16), png.readUInt32BE(20)], rgba: Uint8Array.from(rgba.split(","), Number) };
}

/** Taps a button, and gives the PNG that it downloads. */
export async function downloadedBy(page: Page, name: string): Promise<Buffer> {
  const download = page.waitForEvent("download");
  await button(page, name).click();
  return readFile(await (await download).path());
}

const CHANNELS = [0, 1, 2] as const;
const ALL = Array.from({ length: WIDTH * HEIGHT }, (_, pixel) => pixel);

/** How many pixels have the colour, and how far down the picture their middle is, from 0 to 1. */
export function patchOf({ rgba }: Pixels, color: Rgb): { count: number; down: number } {
  const found = ALL.filter((pixel) => CHANNELS.every((at) => Math.abs((rgba[pixel * 4 + at] ?? 0) - color[at]) < 24));
  return { count: found.length, down: found.reduce((sum, pixel) => sum + pixel, 0) / found.length / ALL.length };
}

const NEAR = [-WIDTH, 0, WIDTH].flatMap((row) => [row - 1, row, row + 1]);
/** A preview has round corners. */
const INSIDE = ALL.filter((at) => Math.min(at % WIDTH, WIDTH - (at % WIDTH), at / WIDTH, HEIGHT - at / WIDTH) > 4);

/** Edges move and blur in scaling, so a pixel only counts where it is unlike every blend of the other's neighbours. */
function strangers(these: Uint8Array, others: Uint8Array): number {
  const standsOut = (pixel: number, channel: number): boolean => {
    const value = these[pixel * 4 + channel] ?? 0;
    const gaps = NEAR.map((step) => value - (others[(pixel + step) * 4 + channel] ?? 0));
    return Math.min(...gaps) > 80 || Math.max(...gaps) < -80;
  };
  return INSIDE.filter((pixel) => CHANNELS.some((channel) => standsOut(pixel, channel))).length;
}

export function differences(first: Pixels, second: Pixels): number {
  return strangers(first.rgba, second.rgba) + strangers(second.rgba, first.rgba);
}

/** A picture in upright stripes of these colours. */
export async function stripes(
  page: Page,
  type: string,
  [width, height]: Pixels["size"],
  colors: Rgb[],
): Promise<Buffer> {
  const url = await page.evaluate(
    (picture) => {
      const canvas = Object.assign(document.createElement("canvas"), { width: picture.width, height: picture.height });
      const context = canvas.getContext("2d") as CanvasRenderingContext2D;
      for (const [index, color] of picture.colors.entries()) {
        context.fillStyle = `rgb(${color})`;
        context.fillRect((index * picture.width) / picture.colors.length, 0, picture.width, picture.height);
      }
      return canvas.toDataURL(picture.type);
    },
    { type, width, height, colors },
  );
  return Buffer.from(url.split(",")[1] ?? "", "base64");
}

/** Adds the tag with which a camera says that the JPEG's left edge is its top. */
export function takenUpright(jpeg: Buffer): Buffer {
  const exif = "ffe1 0022 457869660000 4d4d002a00000008 0001 0112 0003 00000001 00060000 00000000";
  return Buffer.concat([jpeg.subarray(0, 2), Buffer.from(exif.replaceAll(" ", ""), "hex"), jpeg.subarray(2)]);
}
