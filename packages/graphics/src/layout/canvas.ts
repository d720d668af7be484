import { escape as escapeXml } from "html-escaper";
import type { Box, Point } from "./box";
import { combined, IDENTITY, type Matrix } from "./matrix";
import { rectangle, round } from "./paths";

export interface Stroke {
  opacity?: number;
  dash?: string;
  square?: boolean;
}

export type Stop = readonly [offset: number, color: string, opacity?: number];

let canvases = 0;

function opacityAttribute(name: string, opacity = 1): string {
  return opacity < 1 ? ` ${name}="${opacity.toFixed(2)}"` : "";
}

/** Collects SVG in painting order, and only such as browsers and react-native-svg draw alike. */
export class Canvas {
  protected matrix = IDENTITY;
  protected body = "";
  private readonly definitions = new Map<string, string>();
  // Drawings on one web page share their ids, so each has its own.
  private readonly prefix = `g${(canvases++).toString(36)}-`;

  fill(path: string, paint: string, opacity?: number): void {
    if (path) this.body += `<path d="${path}" fill="${paint}"${opacityAttribute("fill-opacity", opacity)}/>`;
  }

  rect(box: Box, paint: string, opacity?: number): void {
    this.fill(rectangle(box), paint, opacity);
  }

  stroke(path: string, paint: string, width: number, { opacity, dash, square }: Stroke = {}): void {
    const ends = square ? "" : ' stroke-linecap="round" stroke-linejoin="round"';
    const extras = ends + (dash ? ` stroke-dasharray="${dash}"` : "") + opacityAttribute("stroke-opacity", opacity);
    if (path) this.body += `<path d="${path}" fill="none" stroke="${paint}" stroke-width="${round(width)}"${extras}/>`;
  }

  outlined(path: string, paint: string, edge: string, width: number): void {
    if (!path) return;
    this.body += `<path d="${path}" fill="${paint}" stroke="${edge}" stroke-width="${round(width)}" stroke-linejoin="round"/>`;
  }

  dots(path: string, color: string, size: number, pitch: number, opacity?: number): void {
    this.stroke(path, color, size, { opacity, dash: `0.1 ${round(pitch - 0.1)}` });
  }

  image(href: string, { x, y, w, h }: Box, opacity?: number): void {
    const frame = `x="${round(x)}" y="${round(y)}" width="${round(w)}" height="${round(h)}"`;
    this.body += `<image ${frame} preserveAspectRatio="xMidYMid meet"${opacityAttribute("opacity", opacity)} href="${escapeXml(href)}"/>`;
  }

  transformed<Result>(matrix: Matrix, draw: () => Result): Result {
    if (matrix === IDENTITY) return draw();
    const outer = this.matrix;
    this.matrix = combined(outer, matrix);
    const result = this.group(`transform="matrix(${matrix.map((value) => +value.toFixed(4)).join(" ")})"`, draw);
    this.matrix = outer;
    return result;
  }

  clipped(path: string, draw: () => void): void {
    // react-native-svg clips even-odd unless told, and would cut a hole where two parts of the path overlap.
    this.group(`clip-path="${this.define("clipPath", `><path d="${path}"/>`)}" clip-rule="nonzero"`, draw);
  }

  /** A paint that runs down, or across, whatever it fills. */
  linear(stops: readonly Stop[], direction: "down" | "across" = "down"): string {
    return this.gradient("linearGradient", direction === "down" ? ' x1="0" y1="0" x2="0" y2="1"' : "", stops);
  }

  radial([x, y]: Point, radius: number, stops: readonly Stop[]): string {
    const circleAttributes = `cx="${round(x)}" cy="${round(y)}" r="${round(radius)}"`;
    return this.gradient("radialGradient", ` gradientUnits="userSpaceOnUse" ${circleAttributes}`, stops);
  }

  toSvg(width: number, height: number): string {
    const definitions = [...this.definitions].map(([markup, id]) => markup.replace("ID", id)).join("");
    const size = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
    return `<svg xmlns="http://www.w3.org/2000/svg" ${size}><defs>${definitions}</defs>${this.body}</svg>`;
  }

  private group<Result>(attributes: string, draw: () => Result): Result {
    this.body += `<g ${attributes}>`;
    const result = draw();
    this.body += "</g>";
    return result;
  }

  private gradient(tag: string, attributes: string, stops: readonly Stop[]): string {
    const markup = stops.map(
      ([offset, color, opacity]) =>
        `<stop offset="${offset}" stop-color="${color}"${opacityAttribute("stop-opacity", opacity)}/>`,
    );
    return this.define(tag, `${attributes}>${markup.join("")}`);
  }

  private define(tag: string, rest: string): string {
    const markup = `<${tag} id="ID"${rest}</${tag}>`;
    if (!this.definitions.has(markup)) this.definitions.set(markup, this.prefix + this.definitions.size);
    return `url(#${this.definitions.get(markup)})`;
  }
}
