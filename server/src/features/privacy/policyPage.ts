import type { Operator } from '../../config.js';
import { escapeHtml, renderHtmlPage } from '../../http/htmlPage.js';
import { STORED_DATA, type StoredData } from './storedData.js';

/** Change it with the text of this file or of `storedData.ts`. */
const REVISION_DATE = '11 janvier 2027';

export function renderContactLink({ email }: Operator): string {
  return `<a href="mailto:${escapeHtml(email)}">${escapeHtml(email)}</a>`;
}

function renderStoredData({ title, description, retention }: StoredData) {
  return `<h3>${title}</h3><p>${description}</p>
    <p class="note"><strong>Durée&nbsp;:</strong> ${retention}</p>`;
}

export function renderPolicyPage(operator: Operator): string {
  const { name, address, hostingProvider } = operator;
  const contactLink = renderContactLink(operator);
  return renderHtmlPage({
    title: 'Politique de confidentialité',
    bodyHtml: `
      <p class="caption">Mise à jour le ${REVISION_DATE}</p>
      <h1>Politique de confidentialité</h1>
      <div class="panel"><ul>
        <li>Vous pouvez utiliser Oulfa sans compte.</li>
        <li>Votre position ne quitte jamais votre téléphone.</li>
        <li>Votre testament est chiffré&nbsp;: nous ne pouvons pas le lire.</li>
        <li>Aucune publicité, aucun suivi de ce que vous lisez, aucune vente de données.</li>
      </ul></div>

      <h2>Qui est responsable</h2>
      <p>Le responsable du traitement est <strong>${escapeHtml(name)}</strong>${address ? `, ${escapeHtml(address)}` : ''}.
      Pour toute question, écrivez à ${contactLink}.</p>

      <h2>Ce qui reste sur votre téléphone</h2>
      <p>Votre position et votre ville servent à calculer les horaires de prière sur le téléphone.
      Elles ne nous sont pas envoyées, pas plus que vos réglages de prière et la liste de vos téléchargements.
      Sans compte, vos favoris, votre progression et vos quiz y restent aussi.</p>

      <h2>Ce que nous conservons</h2>
      ${STORED_DATA.map(renderStoredData).join('')}

      <h2>Sur quel fondement</h2>
      <p>Le compte, la synchronisation et les demandes servent à vous rendre le service que vous demandez.
      L’identifiant de l’appareil, les totaux de lectures, la protection contre les abus, les rapports d’erreur et les sauvegardes relèvent de notre
      intérêt légitime à faire fonctionner Oulfa de façon sûre.</p>
      <p>Votre compte, vos questions et vos demandes peuvent révéler vos convictions religieuses. Vous choisissez de nous les confier,
      et vous pouvez retirer ce consentement en supprimant votre compte ou en nous écrivant.
      Nous ne faisons aucun profilage et ne prenons aucune décision automatisée.</p>

      <h2>Qui y a accès</h2>
      <ul>
        <li>La rédaction lit les questions et les demandes, pour les traiter.</li>
        <li>Le savant lit la question qui lui est confiée, sans votre nom ni votre adresse.</li>
        <li>Le partenaire à qui vous écrivez reçoit votre demande par e-mail. Il est responsable de cette copie, que nous ne pouvons pas effacer.</li>
        <li>Nos prestataires techniques agissent pour notre compte&nbsp;: l’hébergeur${hostingProvider ? ` (${escapeHtml(hostingProvider)})` : ''},
        le service d’envoi d’e-mails et Sentry, pour les rapports d’erreur. Sentry est une société américaine, qui peut les traiter hors de l’Union européenne.</li>
      </ul>
      <p>Les notifications viennent de notre serveur, sans passer par Apple ni Google. Les échanges sont chiffrés, et nos pages ne déposent aucun cookie.</p>

      <h2>Vos droits</h2>
      <p>Vous pouvez consulter, corriger ou effacer vos données, en recevoir une copie, limiter leur traitement ou vous y opposer,
      et décider de leur sort après votre décès. Écrivez à ${contactLink}&nbsp;: nous répondons sous un mois.</p>
      <p>Vous pouvez aussi saisir l’autorité de protection des données de votre pays, comme la CNIL en France ou l’APD en Belgique.
      Avant 15 ans, demandez l’accord d’un parent pour créer un compte.</p>

      <h2>Supprimer votre compte</h2>
      <p>Dans l’application, ouvrez Plus, puis votre compte. Vous pouvez aussi le faire ici. L’effacement est immédiat.</p>
      <a class="button" href="/account-deletion">Supprimer mon compte</a>`,
  });
}
