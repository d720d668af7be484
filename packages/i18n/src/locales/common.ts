import { defineMessages } from "../defineMessages";

export const common = defineMessages({ en: {}, de: {} });
