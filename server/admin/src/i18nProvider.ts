import createPolyglotProvider from 'ra-i18n-polyglot';
import frenchMessages from 'ra-language-french';
import { mergeTranslations, type TranslationMessages } from 'react-admin';

const overrides = {
  ra: {
    action: { edit: 'Modifier' },
    auth: {
      email: 'Adresse e-mail',
      sign_in: 'Se connecter',
      logout: 'Se déconnecter',
    },
    message: { invalid_form: 'Corrigez les champs indiqués.' },
    notification: {
      created: 'Enregistré',
      updated: 'Enregistré',
      deleted: 'Supprimé',
    },
    validation: { required: 'Ce champ est obligatoire.' },
  },
};

/** Gives the library's messages the app's apostrophes and non-breaking spaces. */
function applyTypography(messages: object): TranslationMessages {
  return JSON.parse(JSON.stringify(messages), (_key, value: unknown) =>
    typeof value === 'string'
      ? value.replaceAll("'", '’').replace(/ ([:;?!])/g, '\u00a0$1')
      : value,
  );
}

const messages = applyTypography(mergeTranslations(frenchMessages, overrides));

// `allowMissing` displays labels and server messages, already in French, as they are.
export const i18nProvider = createPolyglotProvider(() => messages, 'fr', [], {
  allowMissing: true,
});
