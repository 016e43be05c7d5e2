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
  ['audio_2027-01-05_10-15-22.ogg', 'Épisode 4'],
  ['Voix 001_sd.m4a', 'Épisode 4'],
  ['New Recording 3.m4a', 'Épisode 4'],
  ['2027-01-08 Khoutba.mp3', '2027-01-08 Khoutba'],
  ['08.01.2027 - Khoutba.mp3', '08.01.2027 - Khoutba'],
  ['Séance #3 - Le tayammoum.mp3.mpeg', 'Le tayammoum'],
  ['\u200fالدرس ٣ - الوضوء.m4a', 'الوضوء'],
  ['٤٠ حديثا.mp3', '٤٠ حديثا'],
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

it('orders by number whatever its label', () => {
  expect(
    listTitles('03 Trois.mp3', 'Cours 2 Deux.mp3', 'Leçon 1 Un.mp3'),
  ).toEqual(['Un', 'Deux', 'Trois']);
});

it('orders French dates across months', () => {
  expect(listTitles('Tafsir 05-02-2027.mp3', 'Tafsir 29-01-2027.mp3')).toEqual([
    'Tafsir 29-01-2027',
    'Tafsir 05-02-2027',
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
