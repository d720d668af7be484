const closers: (() => void)[] = [];

// Text fields keep their keys from bubbling.
document.addEventListener("keydown", ({ key }) => key === "Escape" && closers.at(-1)?.(), { capture: true });

export function closeByKey(close: () => void): () => void {
  const opener = document.activeElement as HTMLElement | null;
  closers.push(close);
  return () => {
    closers.splice(closers.indexOf(close), 1);
    // The sheet may have led to a field that has taken the focus already.
    if (!document.activeElement?.matches(":is(input, textarea):not([role=dialog] *)"))
      opener?.focus({ preventScroll: true });
  };
}

export function takeFocus(sheet: HTMLElement | null): void {
  if (!sheet || sheet.contains(document.activeElement)) return;
  sheet.tabIndex = -1;
  sheet.style.outline = "none";
  sheet.focus({ preventScroll: true });
}
