// Turns what react-native-svg hands to its native views back into SVG, so that whatever it drops is missing there.
const CAPS = ["butt", "round", "square"];
const JOINS = ["miter", "round", "bevel"];
const RULES = ["evenodd", "nonzero"];
const UNITS = ["objectBoundingBox", "userSpaceOnUse"];

const hex = (argb) => `#${(argb & 0xffffff).toString(16).padStart(6, "0")}`;
const paint = (brush) => (!brush ? "none" : brush.brushRef ? `url(#${brush.brushRef})` : hex(brush.payload));

function element(tag, attributes, inside = "") {
  const given = Object.entries(attributes).filter(([, value]) => value !== undefined && value !== null);
  return `<${tag} ${given.map(([name, value]) => `${name}="${value}"`).join(" ")}>${inside}</${tag}>`;
}

function gradient(tag, { name, gradient: list, gradientUnits }, geometry) {
  const stops = list.flatMap((offset, at) =>
    at % 2
      ? []
      : element("stop", { offset, "stop-color": hex(list[at + 1]), "stop-opacity": (list[at + 1] >>> 24) / 255 }),
  );
  return element(tag, { id: name, gradientUnits: UNITS[gradientUnits], ...geometry }, stops.join(""));
}

const placing = ({ matrix, opacity, clipPath }) => ({
  opacity,
  transform: matrix && `matrix(${matrix.join(" ")})`,
  "clip-path": clipPath && `url(#${clipPath})`,
});

const VIEWS = {
  Group: (props, inside) => element("g", placing(props), inside),
  Defs: (_, inside) => element("defs", {}, inside),
  ClipPath: ({ name }, inside) => element("clipPath", { id: name }, inside),
  LinearGradient: ({ x1, y1, x2, y2, ...props }) => gradient("linearGradient", props, { x1, y1, x2, y2 }),
  RadialGradient: ({ cx, cy, rx, fx, fy, ...props }) => gradient("radialGradient", props, { cx, cy, fx, fy, r: rx }),
  Image: ({ x, y, width, height, src, align, meetOrSlice, ...props }) => {
    const preserveAspectRatio = `${align} ${meetOrSlice ? "slice" : "meet"}`;
    return element("image", { ...placing(props), x, y, width, height, preserveAspectRatio, href: src.uri });
  },
  Path: (props) =>
    element("path", {
      ...placing(props),
      d: props.d,
      fill: paint(props.fill),
      "fill-opacity": props.fillOpacity,
      "fill-rule": RULES[props.fillRule],
      stroke: paint(props.stroke),
      "stroke-width": props.strokeWidth,
      "stroke-opacity": props.strokeOpacity,
      "stroke-linecap": CAPS[props.strokeLinecap],
      "stroke-linejoin": JOINS[props.strokeLinejoin],
      "stroke-dasharray": props.strokeDasharray?.join(" "),
    }),
};

const repaintAll = (views) =>
  (views ?? [])
    .map(({ type, props, children }) => VIEWS[type.replace("RNSVG", "")](props, repaintAll(children)))
    .join("");

/** Takes the test renderer's JSON of an `Svg`. */
export function repaint({ props: { minX, minY, vbWidth, vbHeight }, children }) {
  const viewBox = [minX, minY, vbWidth, vbHeight].join(" ");
  return element("svg", { xmlns: "http://www.w3.org/2000/svg", viewBox }, repaintAll(children));
}
