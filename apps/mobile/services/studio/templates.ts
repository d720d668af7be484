import type { Template } from "@coach/graphics";
import { store } from "@/store";
import { preferenceChanged } from "@/store/slices/settings";

const LAST_STYLE = "studio.lastStyle";
const lastTemplateKey = ({ purpose }: Template): string => `studio.lastTemplate.${purpose}`;

export function isLocked({ free }: Template, premium: boolean): boolean {
  return !free && !premium;
}

/** Of the templates for one purpose: the last one used in the last-used style, and never one that is locked. */
export function usualTemplate(templates: Template[]): Template {
  const { device, settings } = store.getState();
  const inStyle = templates.filter(
    (template) => !isLocked(template, device.premium) && template.style === settings.preferences[LAST_STYLE],
  );
  const template =
    inStyle.find((each) => each.id === settings.preferences[lastTemplateKey(each)]) ??
    inStyle[0] ??
    templates.find(({ free }) => free);
  if (!template) throw new RangeError("Every purpose has a free template");
  return template;
}

export function rememberTemplate(template: Template): void {
  store.dispatch(preferenceChanged({ key: LAST_STYLE, value: template.style }));
  store.dispatch(preferenceChanged({ key: lastTemplateKey(template), value: template.id }));
}

/** The free one, then the styles in turn, so that the first few show the whole range. */
export function inShowOrder(templates: Template[]): Template[] {
  const rank = (template: Template): number =>
    template.free ? -1 : templates.filter(({ style }) => style === template.style).indexOf(template);
  return [...templates].sort((a, b) => rank(a) - rank(b));
}
