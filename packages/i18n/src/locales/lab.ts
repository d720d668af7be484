import { defineMessages } from "../defineMessages";

export const lab = defineMessages({ en: {}, de: {} });
