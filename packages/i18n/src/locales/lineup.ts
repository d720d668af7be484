import { defineMessages } from "../defineMessages";

export const lineup = defineMessages({ en: {}, de: {} });
