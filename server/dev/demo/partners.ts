import type { Context } from '../../src/context.js';
import { partners } from '../../src/features/partners/tables.js';

/** The phone numbers are in the 01 99 00 range, which France reserves for fiction. */
const DEMO_PARTNERS = [
  {
    kind: 'food_aid',
    name: 'Aide alimentaire',
    summary: 'Collectes et soutien aux familles',
    description:
      'Des bénévoles collectent des denrées et préparent chaque semaine des colis pour les familles en difficulté. Vous pouvez demander de l’aide en toute discrétion, pour vous ou pour un voisin, ou proposer un don.',
    services: [
      'Colis alimentaires chaque semaine',
      'Produits d’hygiène et pour bébé',
      'Repas pendant le Ramadan',
      'Collecte de vos dons à domicile',
    ],
    email: 'contact@aide-alimentaire.test',
    phone: '01 99 00 10 10',
    websiteUrl: 'https://aide-alimentaire.test',
  },
  {
    kind: 'funeral',
    name: 'Pompes funèbres',
    summary: 'Selon le Coran et la Sunna',
    description:
      'Une équipe vous répond jour et nuit, et vous accompagne de la déclaration du décès jusqu’à l’inhumation, ici ou dans le pays d’origine.',
    services: [
      'Démarches en mairie et au consulat',
      'Toilette rituelle et linceul',
      'Prière funéraire et inhumation',
      'Rapatriement',
    ],
    email: 'contact@pompes-funebres.test',
    phone: '01 99 00 20 20',
  },
  {
    kind: 'proxy_pilgrimage',
    name: 'Omra par procuration',
    summary: 'Pour un proche empêché ou défunt',
    description:
      'Une personne de confiance, qui a déjà accompli sa propre omra, accomplit les rites au nom de votre proche.',
    services: [
      'Omra au nom d’un défunt',
      'Omra au nom d’un proche durablement malade',
      'Compte rendu de chaque étape',
    ],
    email: 'contact@omra.test',
    websiteUrl: 'https://omra.test',
  },
  {
    kind: 'design',
    name: 'Création graphique',
    summary: 'Logos, cartes de visite et sites',
    description:
      'Un atelier au service des mosquées, des écoles et des associations. Décrivez votre projet pour recevoir un devis.',
    services: ['Logos', 'Cartes de visite et affiches', 'Sites internet'],
    email: 'contact@creation-graphique.test',
    websiteUrl: 'https://creation-graphique.test',
  },
  {
    kind: 'translation',
    name: 'Traduction',
    summary: 'Documents français et arabes',
    description:
      'Envoyez votre document en PDF ou en photo, et choisissez le sens de la traduction. Vous recevez un devis avant tout engagement.',
    services: [
      'Actes de naissance et de mariage',
      'Diplômes et relevés de notes',
      'Courriers et dossiers médicaux',
    ],
    email: 'contact@traduction.test',
    phone: '01 99 00 50 50',
  },
] satisfies Partial<typeof partners.$inferInsert>[];

export async function loadDemoPartners({ db }: Context): Promise<void> {
  await db.insert(partners).values(
    DEMO_PARTNERS.map((partner, index) => ({
      ...partner,
      position: index + 1,
      isPublished: true,
    })),
  );
}
