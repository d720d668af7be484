import { mkdirSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { GRAPHIC_STYLES, layoutProblems, renderGraphic, TEMPLATES } from "@coach/graphics";
import { sampleBrand, sampleFacts } from "@coach/graphics/samples";
import { contactSheet } from "./gallery/contactSheet";
import { type GalleryOptions, parseOptions } from "./gallery/options";
import { loadFonts, rasterize, translator } from "./gallery/tools";

/** Returns what is wrong with the layouts. */
async function renderGallery({ out, formats, home, away, language, colors }: GalleryOptions): Promise<string[]> {
  const [fonts, t] = [loadFonts(), translator(language)];
  const brand = { ...sampleBrand, ...(home && { name: home, shortName: undefined }), ...(colors && { colors }) };
  const problems: string[] = [];
  mkdirSync(join(out, "sheets"), { recursive: true });
  for (const format of formats) {
    const folder = format === formats[0] ? out : join(out, format);
    mkdirSync(folder, { recursive: true });
    for (const style of GRAPHIC_STYLES) {
      const pictures = TEMPLATES.filter((template) => template.style === style).map(async (template) => {
        const drawing = renderGraphic({
          template,
          format,
          facts: sampleFacts(template.purpose, away),
          brand,
          fonts,
          t,
        });
        problems.push(...layoutProblems(drawing, format).map((problem) => `${template.id} (${format}): ${problem}`));
        writeFileSync(join(folder, `${template.id}.png`), await rasterize(drawing.svg));
        return drawing;
      });
      writeFileSync(
        join(out, "sheets", `${style}-${format}.png`),
        await rasterize(contactSheet(await Promise.all(pictures))),
      );
    }
  }
  return problems;
}

try {
  const options = parseOptions(process.argv.slice(2));
  const problems = await renderGallery({ ...options, out: resolve(process.env.INIT_CWD ?? ".", options.out) });
  for (const problem of problems) console.error(problem);
  console.log(`${TEMPLATES.length} templates as ${options.formats.join(", ")} in ${options.out}`);
  process.exitCode = problems.length ? 1 : 0;
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 2;
}
