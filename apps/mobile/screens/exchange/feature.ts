import type { Feature } from "@/navigation/feature";

export type ExchangeParams = {
  Import: { as?: "schedule" | "squad" } | undefined;
  Export: undefined;
};

export const exchangeFeature: Feature<ExchangeParams> = {
  screens: {
    Import: { path: "import", load: () => require("./ImportScreen").ImportScreen },
    Export: { path: "export", load: () => require("./ExportScreen").ExportScreen },
  },
  menu: [
    { group: "team", screen: "Import", label: "exchange.import.menu", icon: "download-outline" },
    { group: "team", screen: "Export", label: "exchange.export.title", icon: "share-outline" },
  ],
};
