// Generated from the server by `npm run generate:api`.

import type { components } from '../api/schema.generated';

export const BUNDLED_PROCEDURE_STEPS = [
  {
    "id": "c3dfd601-ef1a-8253-87ab-7687e1f898d7",
    "order": 1,
    "countryCode": "FR",
    "title": "Appeler les secours",
    "body": "Indiquez l’adresse et ce que vous constatez, puis suivez les consignes. Si vous le pouvez, demandez à un proche de rester avec vous.",
    "phone": "112",
    "otherPhones": [
      {
        "label": "Samu",
        "number": "15",
        "isSmsOnly": false
      },
      {
        "label": "Police, en cas de mort violente",
        "number": "17",
        "isSmsOnly": false
      },
      {
        "label": "Si vous ne pouvez pas entendre ou parler",
        "number": "114",
        "isSmsOnly": true
      }
    ]
  },
  {
    "id": "633a9eaa-cd5d-8cd1-8197-fd3eaf9b9035",
    "order": 2,
    "countryCode": "FR",
    "title": "Obtenir le certificat de décès",
    "body": "Un médecin constate le décès et établit le certificat. Dans certains cas, un infirmier formé peut aussi le faire. Ce certificat est demandé pour toutes les démarches suivantes.",
    "phone": null,
    "otherPhones": []
  },
  {
    "id": "6a5a5b4a-4ac1-8b91-88c1-3244c103d166",
    "order": 3,
    "countryCode": "FR",
    "title": "Appeler l’assurance",
    "body": "Cherchez si le défunt avait une **assurance rapatriement** ou un contrat obsèques, parfois liés à sa banque ou à une association.\n\nSi oui, appelez l’assureur **avant de signer un devis** : il peut imposer son entreprise, ou ne pas rembourser des frais engagés sans son accord.",
    "phone": null,
    "otherPhones": []
  },
  {
    "id": "151eb4eb-914e-8e48-8bc9-0cbebba39d25",
    "order": 4,
    "countryCode": "FR",
    "title": "Choisir les pompes funèbres",
    "body": "Mandatez une entreprise qui connaît le rite musulman, après avoir lu son devis. Elle transporte le corps et peut faire les démarches à votre place.\n\nAvant la mise en cercueil, le corps ne peut être transporté que dans les **48 heures** qui suivent le décès.\n\n### Les soins de conservation\n\nL’embaumement (thanatopraxie) n’est pas conforme au rite musulman : dites d’emblée que vous le refusez, et vérifiez qu’il ne figure pas au devis. Pour un rapatriement, demandez si le pays ou la compagnie aérienne l’exige.",
    "phone": null,
    "otherPhones": []
  },
  {
    "id": "304f75ae-6c04-8cd3-82b2-7b95a5df4dad",
    "order": 5,
    "countryCode": "FR",
    "title": "Déclarer le décès",
    "body": "À la **mairie du lieu du décès**, dans les **24 heures**, sans compter les week-ends et les jours fériés. Apportez le certificat de décès et les pièces d’identité.\n\nSi le décès a eu lieu à l’hôpital ou en maison de retraite, **l’établissement le déclare**.",
    "phone": null,
    "otherPhones": []
  },
  {
    "id": "df3bc6d2-aea1-8cb9-8435-37d73bcc2d8b",
    "order": 6,
    "countryCode": "FR",
    "title": "Demander une place au cimetière",
    "body": "Pour une inhumation en France, demandez à la mairie une place dans un **carré musulman**. Toutes les communes n’en ont pas.\n\nLa **concession** a une durée, souvent de 15, 30 ou 50 ans : notez son terme pour la renouveler. Sans concession, la tombe peut être reprise après 5 ans.",
    "phone": null,
    "otherPhones": []
  },
  {
    "id": "6b8ee34f-bb12-83b1-8409-4372490f9136",
    "order": 7,
    "countryCode": "FR",
    "title": "La toilette rituelle",
    "body": "Le corps est lavé un nombre impair de fois, avec douceur et pudeur, en principe par des personnes du même sexe. Il est ensuite enveloppé dans un linceul simple, de préférence blanc.\n\nLa mosquée ou les pompes funèbres vous indiqueront des personnes formées.",
    "phone": null,
    "otherPhones": []
  },
  {
    "id": "c4a34da6-eba5-80f1-873f-fa407d615bd5",
    "order": 8,
    "countryCode": "FR",
    "title": "La prière funéraire",
    "body": "Elle s’accomplit debout, sans inclinaison ni prosternation, en quatre takbirs. On y invoque Allah en faveur du défunt.\n\nConvenez de l’heure avec la mosquée, puis prévenez les proches.",
    "phone": null,
    "otherPhones": []
  },
  {
    "id": "ac6d7730-c695-8c9f-89bb-c31e63d86973",
    "order": 9,
    "countryCode": "FR",
    "title": "L’inhumation ou le rapatriement",
    "body": "L’inhumation a lieu au plus tôt **24 heures** après le décès, et au plus tard le **14e jour**, week-ends et jours fériés compris. Le cercueil est obligatoire. Dans la tombe, le défunt est tourné vers La Mecque.\n\n### En cas de rapatriement\n\nIl faut l’autorisation du préfet et les formalités du consulat. Par avion, le cercueil doit être hermétique.",
    "phone": null,
    "otherPhones": []
  },
  {
    "id": "147f3a67-2b02-8f33-8d89-79649c8338ae",
    "order": 1,
    "countryCode": "BE",
    "title": "Appeler les secours",
    "body": "Indiquez l’adresse et ce que vous constatez, puis suivez les consignes. Si vous le pouvez, demandez à un proche de rester avec vous.",
    "phone": "112",
    "otherPhones": [
      {
        "label": "Police",
        "number": "101",
        "isSmsOnly": false
      }
    ]
  },
  {
    "id": "24a262b5-4956-8635-8696-902b4e7fd0cb",
    "order": 2,
    "countryCode": "BE",
    "title": "Obtenir le certificat de décès",
    "body": "Un médecin constate le décès et établit le certificat. Il est demandé pour toutes les démarches suivantes.",
    "phone": null,
    "otherPhones": [
      {
        "label": "Médecin de garde",
        "number": "1733",
        "isSmsOnly": false
      }
    ]
  },
  {
    "id": "b613667d-624c-8053-8c15-669920bc4831",
    "order": 3,
    "countryCode": "BE",
    "title": "Appeler l’assurance",
    "body": "Cherchez si le défunt avait une **assurance rapatriement** ou un contrat obsèques, parfois liés à sa banque ou à une association.\n\nSi oui, appelez l’assureur **avant de signer un devis** : il peut imposer son entreprise, ou ne pas rembourser des frais engagés sans son accord.",
    "phone": null,
    "otherPhones": []
  },
  {
    "id": "d6856aaf-bcf6-807c-8115-7ac946767c51",
    "order": 4,
    "countryCode": "BE",
    "title": "Choisir les pompes funèbres",
    "body": "Mandatez une entreprise qui connaît le rite musulman, après avoir lu son devis. Elle transporte le corps et peut faire les démarches à votre place.\n\n### Les soins de conservation\n\nL’embaumement (thanatopraxie) n’est pas conforme au rite musulman : dites d’emblée que vous le refusez, et vérifiez qu’il ne figure pas au devis. Pour un rapatriement, demandez si le pays ou la compagnie aérienne l’exige.",
    "phone": null,
    "otherPhones": []
  },
  {
    "id": "dbbab30a-009d-8b8a-89c9-3f5f4fbf8e25",
    "order": 5,
    "countryCode": "BE",
    "title": "Déclarer le décès",
    "body": "À la **commune du lieu du décès**, dès que possible. Les pompes funèbres s’en chargent le plus souvent.",
    "phone": null,
    "otherPhones": []
  },
  {
    "id": "0680eea5-3fe9-89e0-85c2-eed2f91d63c8",
    "order": 6,
    "countryCode": "BE",
    "title": "Demander une place au cimetière",
    "body": "Pour une inhumation en Belgique, demandez à la commune une place dans une **parcelle musulmane**. Toutes les communes n’en ont pas.\n\nLa **concession** a une durée : notez son terme pour la renouveler. Sans concession, la tombe peut être reprise après quelques années.",
    "phone": null,
    "otherPhones": []
  },
  {
    "id": "7fb775e1-6ecc-8d14-8942-903f0c58d9fa",
    "order": 7,
    "countryCode": "BE",
    "title": "La toilette rituelle",
    "body": "Le corps est lavé un nombre impair de fois, avec douceur et pudeur, en principe par des personnes du même sexe. Il est ensuite enveloppé dans un linceul simple, de préférence blanc.\n\nLa mosquée ou les pompes funèbres vous indiqueront des personnes formées.",
    "phone": null,
    "otherPhones": []
  },
  {
    "id": "251bbd65-1462-81a5-84d2-bfc4cccea101",
    "order": 8,
    "countryCode": "BE",
    "title": "La prière funéraire",
    "body": "Elle s’accomplit debout, sans inclinaison ni prosternation, en quatre takbirs. On y invoque Allah en faveur du défunt.\n\nConvenez de l’heure avec la mosquée, puis prévenez les proches.",
    "phone": null,
    "otherPhones": []
  },
  {
    "id": "15377120-701a-8361-8cd1-7d4795ed3c91",
    "order": 9,
    "countryCode": "BE",
    "title": "L’inhumation ou le rapatriement",
    "body": "Le permis d’inhumer est délivré au plus tôt **24 heures** après le décès. Demandez à la commune si l’inhumation en linceul y est possible. Dans la tombe, le défunt est tourné vers La Mecque.\n\n### En cas de rapatriement\n\nIl faut un laissez-passer mortuaire, délivré par le SPF Santé publique.",
    "phone": null,
    "otherPhones": []
  },
  {
    "id": "868b166f-c4b7-8a52-8702-b1237c3a7260",
    "order": 1,
    "countryCode": "CH",
    "title": "Appeler les secours",
    "body": "Indiquez l’adresse et ce que vous constatez, puis suivez les consignes. Si vous le pouvez, demandez à un proche de rester avec vous.",
    "phone": "112",
    "otherPhones": [
      {
        "label": "Ambulance",
        "number": "144",
        "isSmsOnly": false
      },
      {
        "label": "Police",
        "number": "117",
        "isSmsOnly": false
      }
    ]
  },
  {
    "id": "5fb4572f-5f55-820b-88f6-2ce5a74eeba4",
    "order": 2,
    "countryCode": "CH",
    "title": "Obtenir le certificat de décès",
    "body": "Un médecin constate le décès et établit le certificat. Il est demandé pour toutes les démarches suivantes.",
    "phone": null,
    "otherPhones": []
  },
  {
    "id": "5f093507-cab9-8838-8390-8f776bd92b1b",
    "order": 3,
    "countryCode": "CH",
    "title": "Appeler l’assurance",
    "body": "Cherchez si le défunt avait une **assurance rapatriement** ou un contrat obsèques, parfois liés à sa banque ou à une association.\n\nSi oui, appelez l’assureur **avant de signer un devis** : il peut imposer son entreprise, ou ne pas rembourser des frais engagés sans son accord.",
    "phone": null,
    "otherPhones": []
  },
  {
    "id": "ee09e5ca-77c2-8e6f-83f5-4617ee7c30dc",
    "order": 4,
    "countryCode": "CH",
    "title": "Choisir les pompes funèbres",
    "body": "Mandatez une entreprise qui connaît le rite musulman, après avoir lu son devis. Elle transporte le corps et peut faire les démarches à votre place.\n\n### Les soins de conservation\n\nL’embaumement (thanatopraxie) n’est pas conforme au rite musulman : dites d’emblée que vous le refusez, et vérifiez qu’il ne figure pas au devis. Pour un rapatriement, demandez si le pays ou la compagnie aérienne l’exige.",
    "phone": null,
    "otherPhones": []
  },
  {
    "id": "29972612-c4ae-8eaa-8e03-6d32b024b74f",
    "order": 5,
    "countryCode": "CH",
    "title": "Déclarer le décès",
    "body": "À l’**office de l’état civil du lieu du décès**, dans les **deux jours**.",
    "phone": null,
    "otherPhones": []
  },
  {
    "id": "8f0b4eb5-7d15-89ef-8eff-20785f078ea0",
    "order": 6,
    "countryCode": "CH",
    "title": "Demander une place au cimetière",
    "body": "Pour une inhumation en Suisse, demandez à la commune une place dans un **carré musulman**. Toutes les communes n’en ont pas.\n\nLa tombe est accordée pour une durée limitée : demandez laquelle, et si une **concession** permet de la prolonger.",
    "phone": null,
    "otherPhones": []
  },
  {
    "id": "c61f6a6f-fc28-864b-8461-fee084178464",
    "order": 7,
    "countryCode": "CH",
    "title": "La toilette rituelle",
    "body": "Le corps est lavé un nombre impair de fois, avec douceur et pudeur, en principe par des personnes du même sexe. Il est ensuite enveloppé dans un linceul simple, de préférence blanc.\n\nLa mosquée ou les pompes funèbres vous indiqueront des personnes formées.",
    "phone": null,
    "otherPhones": []
  },
  {
    "id": "3dd9601a-c838-8c76-8719-fcb66ea7a229",
    "order": 8,
    "countryCode": "CH",
    "title": "La prière funéraire",
    "body": "Elle s’accomplit debout, sans inclinaison ni prosternation, en quatre takbirs. On y invoque Allah en faveur du défunt.\n\nConvenez de l’heure avec la mosquée, puis prévenez les proches.",
    "phone": null,
    "otherPhones": []
  },
  {
    "id": "b7b74c43-63ad-87b8-812a-60c5c2bf39d4",
    "order": 9,
    "countryCode": "CH",
    "title": "L’inhumation ou le rapatriement",
    "body": "L’inhumation a lieu en général après **48 heures**. Le délai maximal dépend du lieu : renseignez-vous sur place. Dans la tombe, le défunt est tourné vers La Mecque.\n\n### En cas de rapatriement\n\nIl faut un laissez-passer cantonal et l’autorisation du consulat.",
    "phone": null,
    "otherPhones": []
  }
] satisfies components['schemas']['ProcedureStep'][];
