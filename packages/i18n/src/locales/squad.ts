import { defineMessages } from "../defineMessages";

export const squad = defineMessages({ en: {}, de: {} });
