import { expect, it } from 'vitest';
import { listTitledFiles } from './episodeTitles';

function listTitles(...names: string[]): string[] {
  return listTitledFiles(
    names.map((name) => ({ name })),
    4,
  ).map(({ title }) => title);
}

it.each([
  ['01 - Les ablutions.mp3', 'Les ablutions'],
  ['03_la_prière_du_voyageur.opus', 'La prière du voyageur'],
  ['2. Le jeu\u0302ne.M4A', 'Le jeûne'],
  ['Cours n°12 : La zakat.wav', 'La zakat'],
  ['07-les-piliers-de-la-foi.mov', 'Les piliers de la foi'],
  ['al-Fatiha.mp3', 'Al-Fatiha'],
  ['40 hadiths.mp3', '40 hadiths'],
  ['05 الصلاة.mp3', 'الصلاة'],
  ['PTT-20270105-WA0003.opus', 'Épisode 4'],
  ['WhatsApp Audio 2027-01-05 at 10.15.22.ogg', 'Épisode 4'],
  ['IMG_1234.MOV', 'Épisode 4'],
  ['Leçon 9.mp3', 'Épisode 4'],
])('titles %s as %s', (name, title) => {
  expect(listTitles(name)).toEqual([title]);
});

it('orders by number rather than by character', () => {
  expect(listTitles('10 Dix.mp3', '2 Deux.mp3', '01 Un.mp3')).toEqual([
    'Un',
    'Deux',
    'Dix',
  ]);
});

it('keeps a number that every name starts with', () => {
  expect(listTitles('40 hadiths 2.mp3', '40 hadiths 1.mp3')).toEqual([
    '40 hadiths 1',
    '40 hadiths 2',
  ]);
});

it('cuts a title at the length that the server accepts', () => {
  expect(listTitles(`${'a'.repeat(200)}.mp3`)[0]).toHaveLength(120);
});
