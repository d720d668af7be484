import { defineMessages } from "../defineMessages";

export const game = defineMessages({ en: {}, de: {} });
