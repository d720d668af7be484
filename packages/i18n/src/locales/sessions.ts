import { defineMessages } from "../defineMessages";

export const sessions = defineMessages({ en: {}, de: {} });
