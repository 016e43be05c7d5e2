// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof fr };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'fr',
  resources: { fr: { translation: fr } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

/** Translates outside React. Components call `useTranslation`. */
export const t = i18n.t;
