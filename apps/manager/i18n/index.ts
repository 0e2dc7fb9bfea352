// Hermes has no Intl.PluralRules, which i18next needs for counted phrases.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/**
 * Fills every `{{name}}` in one pass. The built-in interpolation searches the result again, so a
 * customer called "{{count}}" would be rewritten.
 */
const singlePassValues = {
  type: 'i18nFormat',
  parse: (text: string, values: Record<string, unknown>) =>
    text.replace(/\{\{(\w+)\}\}/g, (_placeholder, name: string) => String(values[name] ?? '')),
} as const;

const i18n = createInstance();

void i18n
  .use(singlePassValues)
  .use(initReactI18next)
  .init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });

/** For code outside components. */
export const t = i18n.t;

export { useTranslation } from 'react-i18next';
