import { toByteArray } from "base64-js";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { i18n } from "@/lib/i18n";
import { discardCopy } from "./files";
import { newId } from "./ids";
import { saveMedia } from "./media";
import { showToast } from "./toast";

const KINDS = {
  /** Crests and sponsors keep their transparency. */
  logo: { longestSide: 512, format: SaveFormat.PNG },
  portrait: { longestSide: 1080, format: SaveFormat.JPEG },
  photo: { longestSide: 1920, format: SaveFormat.JPEG },
};

export type PictureKind = keyof typeof KINDS;

export interface Picture {
  mediaUri: string;
  width: number;
  height: number;
}

/** Drawing it anew turns it upright and drops its location and every other tag. */
async function redraw(
  source: string,
  kind: PictureKind,
): Promise<{ bytes: Uint8Array; width: number; height: number }> {
  const { longestSide, format } = KINDS[kind];
  const context = ImageManipulator.manipulate(source);
  const whole = await context.renderAsync();
  if (Math.max(whole.width, whole.height) > longestSide) {
    context.resize(whole.width > whole.height ? { width: longestSide } : { height: longestSide });
  }
  const image = await context.renderAsync();
  const { uri, base64 = "", width, height } = await image.saveAsync({ format, compress: 0.85, base64: true });
  discardCopy(uri);
  // A camera's photo is some 50 MB of pixels, which the garbage collector is in no hurry to free.
  for (const held of [image, whole, context]) held.release();
  return { bytes: toByteArray(base64), width, height };
}

/** Lets the coach choose a picture, and stores it. Gives nothing after a cancel, or a failure that it has explained. */
export async function pickPicture(kind: PictureKind): Promise<Picture | undefined> {
  let drawn: Awaited<ReturnType<typeof redraw>>;
  try {
    const picked = (await launchImageLibraryAsync({ mediaTypes: "images" })).assets?.[0];
    if (!picked) return undefined;
    // The picker's copy still says where the photo was taken.
    drawn = await redraw(picked.uri, kind).finally(() => discardCopy(picked.uri));
  } catch {
    showToast(i18n.t("common.errors.notAPicture"), { tone: "danger" });
    return undefined;
  }
  const mediaUri = `/media/${newId()}`;
  try {
    await saveMedia(mediaUri, drawn.bytes);
    return { mediaUri, width: drawn.width, height: drawn.height };
  } catch {
    showToast(i18n.t("common.errors.saveFailed"), { tone: "danger" });
    return undefined;
  }
}
