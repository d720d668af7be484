import { defineMessages } from "../defineMessages";

export const match = defineMessages({ en: {}, de: {} });
