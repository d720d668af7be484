import type { Drawing } from "@coach/graphics";
import { toByteArray } from "base64-js";
import { Image, PixelRatio, Platform } from "react-native";
import { looksBlank } from "./blank";
import { pixelsOf } from "./pixels";
import { picturesIn } from "./scene";
import { type Staging, stagings } from "./stage";

type Views = Parameters<Staging["onLayout"]>[0];

/** Pictures are local files. One that has not reported by then would be missing from the post. */
const PICTURES_MS = 5000;
const NATIVE_CALL_MS = 10_000;

/** Some native calls report a failure by never answering. */
function within<Value>(milliseconds: number, work: Promise<Value>): Promise<Value | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(undefined), milliseconds);
    work.then(resolve, () => resolve(undefined)).finally(() => clearTimeout(timer));
  });
}

const nextFrame = (): Promise<unknown> => new Promise(requestAnimationFrame);

/** Android reports no load for a picture that it still has in memory. */
async function picturesToAwait(svg: string): Promise<Set<string>> {
  const pictures = picturesIn(svg);
  const cached = Platform.OS === "android" && pictures.length > 0 ? await Image.queryCache?.(pictures) : undefined;
  return new Set(pictures.filter((href) => cached?.[href] !== "memory"));
}

async function layOut(svg: string, size: Staging["size"]): Promise<Views> {
  const awaited = await picturesToAwait(svg);
  let onPictureLoad: Staging["onPictureLoad"] = () => {};
  const loaded = new Promise<void>((resolve) => {
    if (awaited.size === 0) resolve();
    onPictureLoad = (href) => awaited.delete(href) && awaited.size === 0 && resolve();
  });
  const staged = new Promise<Views>((onLayout) => stagings.emit({ svg, size, onLayout, onPictureLoad }));
  const views = await within(NATIVE_CALL_MS, staged);
  if (!views) throw new Error("The drawing was not laid out");
  await within(PICTURES_MS, loaded);
  if (awaited.size > 0) throw new Error("A picture did not load");
  // A picture reports its load a frame before it is drawn.
  await nextFrame();
  await nextFrame();
  return views;
}

async function capture({ svg, width, height }: Drawing): Promise<Uint8Array> {
  const { captureRef }: typeof import("react-native-view-shot") = require("react-native-view-shot");
  const points = { width: width / PixelRatio.get(), height: height / PixelRatio.get() };
  // Both libraries multiply by the screen's scale on iOS, and take pixels on Android.
  const size = Platform.OS === "ios" ? points : { width, height };
  try {
    const views = await layOut(svg, points);
    const ways = [
      async () => captureRef(views.frame, { ...size, format: "png", result: "base64" }),
      () => new Promise<string | undefined>((resolve) => views.svg.toDataURL(resolve, size)),
    ];
    for (const way of ways) {
      const base64 = (await within(NATIVE_CALL_MS, way()))?.replace(/\s/g, "");
      const pixels = base64 && (await within(NATIVE_CALL_MS, pixelsOf(`data:image/png;base64,${base64}`)));
      if (base64 && pixels && !looksBlank(pixels)) return toByteArray(base64);
    }
    throw new Error("The capture is blank");
  } finally {
    stagings.emit(undefined);
  }
}

let lastCapture: Promise<unknown> = Promise.resolve();

/** The drawing as a PNG of its own size. It fails rather than give a blank one, or one that lacks a picture. */
export function rasterize(drawing: Drawing): Promise<Uint8Array> {
  // There is one stage.
  const png = lastCapture.then(() => capture(drawing));
  lastCapture = png.catch(() => {});
  return png;
}
