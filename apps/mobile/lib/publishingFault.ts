import { PUBLISHING_FAULTS } from "@coach/domain/api";
import type { z } from "zod";

type Fault = keyof typeof PUBLISHING_FAULTS | "other";

/** Which of the community's checks an input failed first, as the key of its text. */
export function publishingFault({ issues }: z.ZodError): `community.faults.${Fault}` {
  const known = Object.entries(PUBLISHING_FAULTS).find(([, message]) => message === issues[0]?.message);
  return `community.faults.${(known?.[0] ?? "other") as Fault}`;
}
