import { defineMessages } from "../defineMessages";

export const studio = defineMessages({ en: {}, de: {} });
