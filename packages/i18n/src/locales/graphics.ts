import { defineMessages } from "../defineMessages";

export const graphics = defineMessages({ en: {}, de: {} });
