import { defineMessages } from "../defineMessages";

export const pitch = defineMessages({ en: {}, de: {} });
