import type { IllustratedGuideContent } from './types.js';

export const faith: IllustratedGuideContent = {
  key: 'faith',
  topic: 'belief',
  title: 'La profession de foi',
  body: 'Pour se convertir et devenir musulman, il suffit de prononcer la shahāda avec conviction. Aucune cérémonie n’est nécessaire, et vous n’avez pas à changer de prénom. Après une conversion, le reste s’apprend peu à peu : personne n’attend de vous que vous sachiez tout le premier jour.\n\nD’après les hadiths des cinq piliers et de Jibrīl, rapportés par al-Bukhārī et Muslim.',
  steps: [
    {
      drawing: 'testimony',
      title: 'La shahāda',
      caption:
        'Dites ces mots en arabe si vous le pouvez, en sachant ce qu’ils signifient. Des témoins ne sont pas nécessaires à votre foi, mais une mosquée peut vous accueillir et vous remettre une attestation.',
      words: {
        textAr: 'أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا اللَّهُ، وَأَشْهَدُ أَنَّ مُحَمَّدًا رَسُولُ اللَّهِ',
        transliteration:
          'Ashhadu an lā ilāha illā llāh, wa ashhadu anna Muḥammadan rasūlu llāh.',
        textFr:
          'J’atteste qu’il n’y a de divinité qu’Allah, et j’atteste que Muhammad est le messager d’Allah.',
      },
    },
    {
      drawing: 'beliefs',
      title: 'Ce que croit le musulman',
      caption:
        'La foi porte sur six points : Allah, l’Unique ; Ses anges ; Ses Livres, dont le Coran est le dernier ; Ses messagers, d’Adam à Muhammad, en passant par Abraham, Moïse et Jésus ; le Jour dernier ; et le destin, heureux ou difficile.',
    },
    {
      drawing: 'pillars',
      title: 'Les cinq piliers',
      caption:
        'La pratique repose sur la profession de foi, les cinq prières quotidiennes, la zakat, le jeûne du Ramadan et le hajj. La zakat ne concerne que ceux qui possèdent assez de biens, et le hajj ceux qui en ont les moyens, une fois dans leur vie.',
    },
    {
      drawing: 'new-start',
      title: 'Un nouveau départ',
      caption:
        'L’entrée dans l’islam efface les fautes passées : vous n’avez ni prières ni jeûnes à rattraper. Prenez un bain rituel (ghusl), obligatoire ou recommandé selon les écoles, puis apprenez la prière. Le Prophète enseignait au nouveau musulman cette invocation :',
      words: {
        textAr: 'اللَّهُمَّ اغْفِرْ لِي، وَارْحَمْنِي، وَاهْدِنِي، وَعَافِنِي، وَارْزُقْنِي',
        transliteration:
          'Allāhumma ghfir lī, wa rḥamnī, wa hdinī, wa ʿāfinī, wa rzuqnī.',
        textFr:
          'Ô Allah, pardonne-moi, fais-moi miséricorde, guide-moi, préserve-moi et accorde-moi ma subsistance.',
      },
    },
  ],
};
