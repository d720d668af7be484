import type { Drawing, Format, Template } from "@coach/graphics";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { usePreference } from "@/hooks/usePreference";
import { usePremium } from "@/hooks/usePremium";
import type { Engine } from "@/services/studio/engine";
import { draw, type Graphic } from "@/services/studio/publish";
import type { Scene } from "@/services/studio/scene";
import { inShowOrder, isLocked, usualTemplate } from "@/services/studio/templates";
import type { Draft } from "./useDraft";
import { useScene } from "./useScene";

/** A draft as it looks in the chosen template and format. */
export interface Proof {
  engine: Engine;
  scene: Scene;
  graphic: Graphic;
  drawing: Drawing;
  caption: string;
  pages: number;
  templates: Template[];
  locked: boolean;
  chooseTemplate(template: Template): void;
  chooseFormat(format: Format): void;
}

export function useProof(engine: Engine | undefined, draft: Draft): Proof | undefined {
  const { language } = useTranslation().i18n;
  const premium = usePremium();
  const scene = useScene(typeof draft.content === "string" ? undefined : draft.content);
  const [storedFormat, chooseFormat] = usePreference<Format>("studio.format", "post");
  const [chosen, setChosen] = useState<Template[]>([]);
  const chooseTemplate = useCallback(
    (template: Template) => setChosen((earlier) => [template, ...earlier.filter((other) => other !== template)]),
    [],
  );
  const { edits, crop, page } = draft;

  // The engine words its drawings in the app's language
  const drawn = useMemo(() => {
    if (!engine || !scene) return undefined;
    const templates = inShowOrder(engine.templatesFor(scene.facts));
    const pages = engine.pageCount(scene.facts);
    const graphic: Graphic = {
      ...scene,
      template: chosen.find((template) => templates.includes(template)) ?? usualTemplate(templates),
      format: storedFormat in engine.FORMATS ? storedFormat : "post",
      photo: scene.photo && { ...scene.photo, ...crop },
      edits,
      page: Math.min(page, pages - 1),
    };
    const caption = engine.captionFor(scene.facts, scene.brand, engine.t);
    return { engine, scene, graphic, drawing: draw(engine, graphic), caption, pages, templates };
  }, [engine, scene, chosen, storedFormat, crop, edits, page, language]);

  return (
    drawn && {
      ...drawn,
      caption: draft.caption ?? drawn.caption,
      locked: isLocked(drawn.graphic.template, premium),
      chooseTemplate,
      chooseFormat,
    }
  );
}
