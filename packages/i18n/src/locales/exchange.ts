import { defineMessages } from "../defineMessages";

export const exchange = defineMessages({ en: {}, de: {} });
