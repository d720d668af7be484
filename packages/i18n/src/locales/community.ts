import { defineMessages } from "../defineMessages";

export const community = defineMessages({ en: {}, de: {} });
