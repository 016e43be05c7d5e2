import type { Operator } from '../../config.js';
import { escapeHtml, renderHtmlPage } from '../../http/htmlPage.js';
import { CODE_LIFETIME_MINUTES } from '../auth/codes.js';
import { renderContactLink } from '../privacy/policyPage.js';

const TITLE = 'Supprimer mon compte';

interface FormState {
  email: string;
  errorMessage?: string;
}

function renderField(
  label: string,
  attributes: string,
  errorMessage: string | undefined,
): string {
  const field = `<label for="field">${label}</label><input id="field" required ${attributes}`;
  return errorMessage
    ? `${field} autofocus aria-invalid="true" aria-describedby="error">
       <p id="error" class="error" role="alert">${escapeHtml(errorMessage)}</p>`
    : `${field}>`;
}

export function renderEmailPage(
  operator: Operator,
  { email, errorMessage }: FormState,
): string {
  const attributes = `name="email" type="email" autocomplete="email" value="${escapeHtml(email)}"`;
  return renderHtmlPage({
    title: TITLE,
    bodyHtml: `
      <p class="caption">Étape 1 sur 2</p>
      <h1>${TITLE}</h1>
      <p>Vous n’avez besoin ni de l’application ni de votre mot de passe. Votre compte Oulfa sera effacé définitivement, avec&nbsp;:</p>
      <ul>
        <li>votre testament&nbsp;;</li>
        <li>vos questions, même publiées&nbsp;;</li>
        <li>vos favoris, cours suivis et quiz&nbsp;;</li>
        <li>vos demandes et leurs documents.</li>
      </ul>
      <form method="post">
        ${renderField('Adresse e-mail du compte', attributes, errorMessage)}
        <button class="button">Recevoir un code</button>
      </form>
      <p class="note last">Les sauvegardes du serveur disparaissent sous 30 jours&nbsp;: voir la
      <a href="/privacy">politique de confidentialité</a>. Si vous n’avez plus accès à votre adresse,
      ou pour un compte de l’équipe, écrivez à ${renderContactLink(operator)}.</p>`,
  });
}

export function renderCodePage({ email, errorMessage }: FormState): string {
  const emailInput = `<input type="hidden" name="email" value="${escapeHtml(email)}">`;
  const attributes =
    'name="code" inputmode="numeric" autocomplete="one-time-code"';
  return renderHtmlPage({
    title: TITLE,
    bodyHtml: `
      <p class="caption">Étape 2 sur 2</p>
      <h1>Confirmez la suppression</h1>
      <p>Si <strong>${escapeHtml(email)}</strong> a un compte Oulfa, un code vient d’y être envoyé.
      Il est valable ${CODE_LIFETIME_MINUTES} minutes.</p>
      <form method="post">
        ${emailInput}
        ${renderField('Code à 6 chiffres', attributes, errorMessage)}
        <button class="button danger">Supprimer définitivement</button>
      </form>
      <form method="post">
        ${emailInput}
        <button class="button secondary">Recevoir un nouveau code</button>
      </form>
      <p class="note last">Cette action ne peut pas être annulée.
      <a href="/account-deletion">Changer d’adresse</a></p>`,
  });
}

export function renderDeletedPage(): string {
  return renderHtmlPage({
    title: 'Compte supprimé',
    bodyHtml: `
      <h1>Votre compte est supprimé</h1>
      <p>Votre testament, vos questions, vos favoris et vos demandes sont effacés de nos serveurs.</p>
      <p>Si Oulfa est encore sur un téléphone, l’application à jour en efface la copie à sa prochaine connexion.</p>`,
  });
}
