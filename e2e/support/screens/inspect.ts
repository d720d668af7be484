import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

/** Goes there as the browser's history does, with no reload, and waits until the new screen has stopped changing. */
export async function visit(page: Page, address: string): Promise<void> {
  await page.evaluate(async (url) => {
    const QUIET_FRAMES = 6;
    let quiet = Number.NEGATIVE_INFINITY;
    const observer = new MutationObserver(() => {
      quiet = 0;
    });
    observer.observe(document.body, { subtree: true, childList: true, characterData: true });
    history.pushState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
    const loading = (): boolean =>
      [...document.querySelectorAll("[aria-busy=true], [role=progressbar][aria-label=Lädt]")].some((node) =>
        node.checkVisibility(),
      );
    for (let frame = 0; frame < 600 && (quiet++ < QUIET_FRAMES || loading()); frame++) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, `/app/${address}`);
}

/** What is read or read out on the screen, but for a crest's initials and what is marked as another language. */
export function shownTexts(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll("body *:not(script, noscript, style, [aria-hidden] svg *)")]
      .filter((node) => node.checkVisibility() && node.closest("[lang]")?.getAttribute("lang") === "de")
      .flatMap((node) => [
        [...node.childNodes].map((child) => (child instanceof Text ? child.data : " ")).join(""),
        ...["aria-label", "aria-valuetext", "placeholder", "alt", "title"].map((name) => node.getAttribute(name) ?? ""),
      ])
      .filter((text) => text.trim()),
  );
}

/** Controls too small for a thumb, anything beyond the screen's sides, and words that are broken across lines. */
export function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TARGET = 43.5;
    const CONTROLS = ["button", "tab", "radio", "checkbox", "switch", "link", "slider"].map((role) => `[role=${role}]`);
    const faults: string[] = [];
    const scrollsSideways = (node: Element | null): boolean =>
      node !== null && (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrollsSideways(node.parentElement));

    for (const node of document.querySelectorAll("body *:not(svg *)")) {
      if (!node.checkVisibility({ opacityProperty: true }) || node.closest("[aria-hidden=true]")) continue;
      const isControl = node.matches([...CONTROLS, "input", "textarea", "a[href]"].join());
      const texts = [...node.childNodes].filter((child) => child instanceof Text);
      if (!isControl && texts.length === 0) continue;
      const name = `"${(node.getAttribute("aria-label") ?? node.textContent ?? "").slice(0, 50)}"`;
      const { left, right, width, height } = node.getBoundingClientRect();
      if (isControl && Math.min(width, height) < TARGET) {
        faults.push(`small target (${Math.round(width)}×${Math.round(height)}): ${name}`);
      }
      if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(node.parentElement)) {
        faults.push(`beyond the screen: ${name}`);
      }
      for (const text of texts) {
        for (const { 0: word, index } of text.data.matchAll(/\p{L}{4,}/gu)) {
          const range = new Range();
          range.setStart(text, index);
          range.setEnd(text, index + word.length);
          const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
          if (lines.size > 1) faults.push(`broken word: "${word}"`);
        }
      }
    }
    if (document.documentElement.scrollWidth > innerWidth) faults.push("the page scrolls sideways");
    return [...new Set(faults)];
  });
}

export async function accessFaults(page: Page): Promise<string[]> {
  // Loading axe takes longer than running it, so a page that has it gets an empty script.
  const axeSource = (await page.evaluate(() => "axe" in window)) ? ";" : undefined;
  // The app has no frames, so axe needs no page of its own to gather them.
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({
      resultTypes: ["violations"],
      rules: { "label-content-name-mismatch": { enabled: true }, region: { enabled: false } },
    })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id} (${nodes.length}): ${nodes[0]?.html.slice(0, 160)}`);
}
