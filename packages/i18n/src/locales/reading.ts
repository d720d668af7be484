import { defineMessages } from "../defineMessages";

export const reading = defineMessages({ en: {}, de: {} });
