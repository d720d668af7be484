import { defineMessages } from "../defineMessages";

export const seasons = defineMessages({ en: { title: "Hall of Fame" }, de: { title: "Ruhmeshalle" } });
