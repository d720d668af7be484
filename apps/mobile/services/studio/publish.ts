import type { RenderRequest } from "@coach/graphics";
import { setStringAsync } from "expo-clipboard";
import { Linking } from "react-native";
import { i18n } from "@/lib/i18n";
import { type OutgoingFile, shareFile } from "@/services/files";
import { showToast } from "@/services/toast";
import { type Engine, loadEngine } from "./engine";
import type { Content } from "./facts";
import { saveToPhotos } from "./photoLibrary";
import { rasterize } from "./rasterize";
import { sceneOf } from "./scene";
import { rememberTemplate, usualTemplate } from "./templates";

/** Everything that decides one picture. */
export type Graphic = Omit<RenderRequest, "fonts" | "t">;

const LONGEST_NAME = 60;

export function draw({ renderGraphic, fonts, t }: Engine, graphic: Graphic): ReturnType<Engine["renderGraphic"]> {
  return renderGraphic({ ...graphic, fonts, t });
}

/** No player's name, since a file's name travels with it. */
function fileNameOf({ brand, facts, page }: Graphic): string {
  const club = [...brand.name].slice(0, LONGEST_NAME).join("");
  const parts = [club, i18n.t(`graphics.types.${facts.type}`), "match" in facts && facts.match.day, page && page + 1];
  return `${parts.filter(Boolean).join(" ")}.png`;
}

async function fileOf(engine: Engine, graphic: Graphic): Promise<OutgoingFile> {
  return { name: fileNameOf(graphic), mimeType: "image/png", content: await rasterize(draw(engine, graphic)) };
}

/** False after telling the coach. */
async function orExplain(work: () => Promise<boolean>): Promise<boolean> {
  try {
    return await work();
  } catch {
    showToast(i18n.t("studio.exportFailed"), { tone: "danger" });
    return false;
  }
}

export async function copyCaption(caption: string): Promise<void> {
  if (await setStringAsync(caption).catch(() => false)) showToast(i18n.t("studio.captionCopied"));
}

/** Social apps drop text that is shared with a picture, so the caption goes by the clipboard. */
export function shareGraphic(engine: Engine, graphic: Graphic, caption: string): Promise<boolean> {
  return orExplain(async () => {
    const [file] = await Promise.all([fileOf(engine, graphic), caption && copyCaption(caption)]);
    await shareFile(file);
    rememberTemplate(graphic.template);
    return true;
  });
}

/** Saves every page. */
export function saveGraphic(engine: Engine, graphic: Graphic): Promise<boolean> {
  return orExplain(async () => {
    const count = engine.pageCount(graphic.facts);
    for (let page = 0; page < count; page++) {
      const outcome = await saveToPhotos(await fileOf(engine, { ...graphic, page }));
      if (outcome === "refused") {
        const action = { label: i18n.t("studio.openSettings"), onPress: () => void Linking.openSettings() };
        showToast(i18n.t("studio.saveRefused"), { tone: "danger", action });
        return false;
      }
      if (page === count - 1) showToast(i18n.t(`studio.${outcome}`, { count }));
    }
    rememberTemplate(graphic.template);
    return true;
  });
}

/** The one tap: a post in the last-used style. */
export function shareAtOnce(content: Content): Promise<boolean> {
  return orExplain(async () => {
    const [engine, scene] = await Promise.all([loadEngine(), sceneOf(content)]);
    const template = usualTemplate(engine.templatesFor(scene.facts));
    const caption = engine.captionFor(scene.facts, scene.brand, engine.t);
    return shareGraphic(engine, { ...scene, template, format: "post" }, caption);
  });
}
