import { i18nOptions, type Translation } from "@coach/i18n";
import { createInstance, type ParseKeys } from "i18next";
import { initReactI18next } from "react-i18next";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

export type TextKey = ParseKeys;

export const i18n = createInstance();
void i18n.use(initReactI18next).init({ ...i18nOptions, lng: "en" });
