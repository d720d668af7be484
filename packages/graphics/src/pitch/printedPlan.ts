import type { Diagram, Language } from "@coach/domain";
import { paragraphsOf } from "@coach/domain/training";
import { escape as text } from "html-escaper";
import { diagramToSvg } from "./diagramToSvg";

export interface PrintedDrill {
  eyebrow: string;
  title: string;
  minutes: string;
  note?: string;
  description: string;
  diagram?: Diagram;
}

/** Every string is plain text, already in the coach's language. */
export interface PrintedPlan {
  language: Language;
  title: string;
  teamName: string;
  facts: string[];
  drills: PrintedDrill[];
  legend: string;
  rules: { heading: string; text: string };
  attendance: { heading: string; summary: string; rows: { name: string; present: boolean; state?: string }[] };
}

const STYLE = `
@page { size: A4; margin: 12mm 14mm; }
* { box-sizing: border-box; margin: 0; }
body { font: 9pt/1.33 -apple-system, Roboto, "Segoe UI", Helvetica, Arial, sans-serif; color: #142016;
  overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
header { border-bottom: 2pt solid #1F7A2B; padding-bottom: 3mm; }
h1 { font-size: 22pt; line-height: 1.15; letter-spacing: -0.3pt; }
h2 { font-size: 12pt; line-height: 1.25; margin-bottom: 1.5mm; break-after: avoid; }
p { white-space: pre-line; }
.eyebrow { font-size: 8pt; font-weight: 700; letter-spacing: 0.8pt; text-transform: uppercase; color: #1F7A2B; }
.quiet { color: #4A5F4E; }
.drill { display: flex; gap: 5mm; padding: 3.5mm 0; border-bottom: 0.5pt solid #C9D6CB; break-inside: avoid; }
.drill p + p { margin-top: 1.2mm; }
.picture { flex: none; width: 54mm; }
.picture svg { display: block; width: 100%; border-radius: 2.5mm; }
.words { flex: 1; min-width: 0; }
.minutes { float: right; margin-left: 4mm; font-size: 13pt; font-weight: 700; }
.legend { font-size: 8pt; margin-top: 2mm; }
section { margin-top: 4mm; break-inside: avoid; }
.rules { min-height: 18mm; padding: 3mm 4mm; border: 0.5pt solid #C9D6CB; border-radius: 2.5mm; }
ul { columns: 4; column-gap: 4mm; padding: 0; margin: 1.5mm 0 2mm; list-style: none; }
li { display: flex; gap: 2mm; padding: 1.1mm 0; border-bottom: 0.5pt solid #C9D6CB; break-inside: avoid; }
.box { flex: none; width: 4.2mm; height: 4.2mm; border: 0.8pt solid #142016; border-radius: 1mm; line-height: 3.8mm; text-align: center; }
`;

function drillHtml({ eyebrow, title, minutes, note, description, diagram }: PrintedDrill): string {
  const paragraphs = paragraphsOf(description).map(({ lead, rest }) => `<p><b>${text(lead)}</b>${text(rest)}</p>`);
  return `<article class="drill"><div class="picture">${diagram ? diagramToSvg(diagram) : ""}</div><div class="words">
<span class="minutes">${text(minutes)}</span><p class="eyebrow">${text(eyebrow)}</p><h2>${text(title)}</h2>
${note ? `<p><b>${text(note)}</b></p>` : ""}${paragraphs.join("")}</div></article>`;
}

function attendanceHtml({ heading, summary, rows }: PrintedPlan["attendance"]): string {
  const items = rows.map(
    ({ name, present, state }) =>
      `<li><span class="box">${present ? "✓" : ""}</span><span>${text(name)}${state ? ` <span class="quiet">· ${text(state)}</span>` : ""}</span></li>`,
  );
  return `<section><h2>${text(heading)}</h2><p class="quiet">${text(summary)}</p><ul>${items.join("")}</ul></section>`;
}

/** One A4 document that links to nothing. Empty rules and unmarked players leave room for a pen. */
export function planToHtml(plan: PrintedPlan): string {
  return `<!doctype html><html lang="${plan.language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><title>${text(plan.title)}</title><style>${STYLE}</style></head><body>
<header><p class="eyebrow">${text(plan.teamName)}</p><h1>${text(plan.title)}</h1><p class="quiet">${text(plan.facts.join(" · "))}</p></header>
${attendanceHtml(plan.attendance)}
${plan.drills.map(drillHtml).join("\n")}
<p class="legend quiet">${text(plan.legend)}</p>
<section><h2>${text(plan.rules.heading)}</h2><p class="rules">${text(plan.rules.text)}</p></section>
</body></html>`;
}
