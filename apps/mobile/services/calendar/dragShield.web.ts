let shielded = false;
let lowering: ReturnType<typeof setTimeout> | undefined;

// Listening from the start, since a browser decides as a touch begins whether anything may stop its scrolling.
document.addEventListener("touchmove", (event) => shielded && event.cancelable && event.preventDefault(), {
  passive: false,
});
document.addEventListener("contextmenu", (event) => shielded && event.preventDefault());
document.addEventListener("click", (event) => shielded && event.stopPropagation(), { capture: true });

/** Keeps the page from scrolling during a drag, and swallows the click that a mouse sends at its end. */
export function shieldDrag(dragging: boolean): void {
  clearTimeout(lowering);
  if (dragging) shielded = true;
  else lowering = setTimeout(() => (shielded = false));
}
