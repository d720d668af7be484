import type { Page } from "@playwright/test";

/**
 * Controls that a finger cannot get to, on the screen or in its topmost sheet. Playwright would reach them all the
 * same, since a script may scroll what hides its overflow.
 */
export function reachFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const top = [...document.querySelectorAll("[role=dialog]")].at(-1) ?? document.body;
    const faults: string[] = [];
    for (const control of top.querySelectorAll("[role=button], [role=radio], [role=switch], input, textarea")) {
      if (!control.checkVisibility() || control.closest("[aria-hidden=true], [aria-disabled=true]")) continue;
      control.scrollIntoView({ block: "center", inline: "center" });
      for (let around = control.parentElement; around; around = around.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(around);
        if (overflowX === "hidden") around.scrollLeft = 0;
        if (overflowY === "hidden") around.scrollTop = 0;
      }
      const { x, y, width, height } = control.getBoundingClientRect();
      if (!control.contains(document.elementFromPoint(x + width / 2, y + height / 2))) {
        faults.push(`out of reach: "${(control.ariaLabel ?? control.textContent ?? "").slice(0, 50)}"`);
      }
    }
    return faults;
  });
}
