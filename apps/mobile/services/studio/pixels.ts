import { toByteArray } from "base64-js";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const SIDE = 64;

/** The RGBA pixels of a small copy of a picture. The system scales it, so that only a tiny PNG is decoded here. */
export async function pixelsOf(source: string): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(source).resize({ width: SIDE, height: SIDE });
  const [small, { decode, toRGBA8 }] = await Promise.all([context.renderAsync(), import("upng-js")]);
  const { base64 = "" } = await small.saveAsync({ format: SaveFormat.PNG, base64: true });
  // Their bitmaps would stay until the next garbage collection, which does not count them.
  context.release();
  small.release();
  const [frame = new ArrayBuffer(0)] = toRGBA8(decode(toByteArray(base64).buffer as ArrayBuffer));
  return new Uint8Array(frame);
}
