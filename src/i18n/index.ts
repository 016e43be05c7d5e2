// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof fr };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'fr',
  resources: { fr: { translation: fr } },
  fallbackLng: false,
  nsSeparator: false,
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

/** Components call it directly: the language never changes at run time, so none needs to subscribe. */
export const t = i18n.t;
