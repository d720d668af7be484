import { defineMessages } from "../defineMessages";

export const club = defineMessages({ en: {}, de: {} });
