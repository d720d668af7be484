import type { Feature } from "@/navigation/feature";

export type ExchangeParams = {
  Import: { as?: "schedule" | "squad" } | undefined;
  Export: undefined;
};

export const exchangeFeature: Feature<ExchangeParams> = { screens: {} };
