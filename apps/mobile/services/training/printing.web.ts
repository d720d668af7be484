let frame: HTMLIFrameElement | undefined;

/** A browser makes PDFs only in its print dialog, so this opens that. */
export async function sharePdf(html: string, name: string): Promise<void> {
  // Some browsers return from print() while the dialog is open, so a frame stays until the next export.
  frame?.remove();
  const page = Object.assign(document.createElement("iframe"), { srcdoc: html, title: name, inert: true });
  page.setAttribute("sandbox", "allow-same-origin allow-modals");
  page.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
  frame = page;
  await new Promise((loaded) => {
    page.onload = loaded;
    document.body.append(page);
  });
  page.contentWindow?.print();
}
