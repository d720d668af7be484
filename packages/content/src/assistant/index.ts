import { ageOf } from "@coach/domain";
import type { AdviceRequest } from "@coach/domain/api";
import { type FormationAdvice, formationAdvice } from "./formations";
import type { Point } from "./point";
import { type Reading, readTraits } from "./traits";
import { BASICS, FRAMES, LABELS } from "./wording";

const OLDEST_CHILDREN = 11;

interface Findings {
  shape: FormationAdvice;
  traits: Reading;
  children: boolean;
  say(point: Point): string;
}

function tactics({ opponent, language, tone }: AdviceRequest, { shape, traits, say }: Findings): string[] {
  const labels = LABELS[language];
  const [opening = "", closing = ""] = FRAMES[language].tactics[tone];
  const section = (title: string, points: (Point | undefined)[]): string => {
    const lines = points.flatMap((point) => (point ? `• ${say(point)}` : []));
    return lines.length > 0 ? [title, ...lines].join("\n") : "";
  };
  const { ours, theirs, numbers } = shape;
  const pair = ours && theirs ? ([ours, theirs] as const) : undefined;
  return [
    [opponent && `${labels.against} ${opponent}${theirs ? ` (${theirs})` : ""}`, opening].filter(Boolean).join("\n"),
    section(labels.weak, traits.weak),
    section(labels.strong, traits.strong),
    section(labels.withBall, [shape.withBall]),
    section(labels.withoutBall, [shape.withoutBall]),
    pair ? section(labels.numbers(...pair), numbers) || labels.unequal(...pair) : "",
    closing,
  ];
}

function speech({ opponent, language, tone }: AdviceRequest, { shape, traits, children, say }: Findings): string[] {
  const labels = LABELS[language];
  const [opening = "", closing = ""] = FRAMES[language][children ? "childrensSpeech" : "speech"][tone];
  const [weakness, ...otherWeaknesses] = traits.weak;
  const [strength, ...otherStrengths] = traits.strong;
  const calls = [weakness, strength, shape.withBall, shape.withoutBall, ...otherWeaknesses, ...otherStrengths]
    .flatMap((point) => (point ? say(point).replace(/\. .*/, ".") : []))
    .slice(0, children ? 2 : 3);
  return [
    opponent ? `${opening} ${labels.today(opponent)}` : opening,
    calls.map((call, index) => (calls.length > 1 ? `${labels.ordinals[index]} ${call}` : call)).join("\n"),
    closing,
  ];
}

/** Tactics or a team speech from fixed rules. It ends with whatever no rule matched. */
export function advise(request: AdviceRequest): string {
  const { language, ageGroup } = request;
  const labels = LABELS[language];
  const shape = formationAdvice(request);
  const traits = readTraits(request.strengths, request.weaknesses);
  const children = ageGroup !== undefined && ageOf(ageGroup) <= OLDEST_CHILDREN;
  const general = !shape.withBall && traits.weak.length + traits.strong.length === 0;
  const unknown = [...new Set([...shape.unknown, ...traits.unknown])];
  const findings: Findings = {
    shape: general ? { ...shape, ...BASICS } : shape,
    traits,
    children,
    say: (point) => ((children && point.forChildren) || point)[language],
  };
  return [
    ...{ tactics, speech }[request.kind](request, findings),
    general && labels.general,
    unknown.length > 0 && `${labels.unknown} ${unknown.join(", ")}`,
  ]
    .filter(Boolean)
    .join("\n\n");
}
