import { defineMessages } from "../defineMessages";

export const drills = defineMessages({ en: {}, de: {} });
