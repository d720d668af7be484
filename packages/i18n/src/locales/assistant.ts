import { defineMessages } from "../defineMessages";

export const assistant = defineMessages({ en: {}, de: {} });
