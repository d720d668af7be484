import { mentionedMediaIds } from "@coach/domain/api";
import type { Brand, Facts, Photo } from "@coach/graphics";
import { Image } from "react-native";
import { mediaFiles } from "@/services/mediaFiles";
import type { Content } from "./facts";

/** Content whose pictures are addresses that this device can draw. */
export interface Scene {
  facts: Facts;
  brand: Brand;
  photo?: Photo;
}

function measure(href: string): Promise<Photo | undefined> {
  return new Promise((resolve) =>
    Image.getSize(
      href,
      (width, height) => resolve({ href, width, height }),
      () => resolve(undefined),
    ),
  );
}

/** A picture that sync has not brought yet is left out, and the design closes up or shows a monogram. */
export async function sceneOf(content: Content): Promise<Scene> {
  const json = JSON.stringify(content);
  const mediaUris = mentionedMediaIds(json).map((id) => `/media/${id}`);
  const sources = new Map(
    await Promise.all(mediaUris.map(async (uri) => [uri, await mediaFiles.source(uri)] as const)),
  );
  const { facts, brand, photoUri }: Content = JSON.parse(json, (_, value) => {
    if (Array.isArray(value)) return value.filter((item) => item !== undefined);
    return sources.has(value) ? sources.get(value) : value;
  });
  return { facts, brand, photo: photoUri ? await measure(photoUri) : undefined };
}

/** The addresses of the pictures in a drawing. */
export function picturesIn(svg: string): string[] {
  return [...new Set(Array.from(svg.matchAll(/ href="([^"]+)"/g), ([, href = ""]) => href))];
}
