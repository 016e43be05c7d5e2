import type { GuideTopic } from '../../src/features/guide/constants.js';

interface ItemContent {
  /** Identifies the item across loads; never change it. */
  key: string;
  topic: GuideTopic;
  title: string;
  body: string;
}

export interface VerseReminderContent extends ItemContent {
  verseReference: string;
}

export interface HadithReminderContent extends ItemContent {
  textAr: string;
  textFr: string;
  source: string;
}

export interface Words {
  textAr: string;
  transliteration: string;
  textFr: string;
}

export interface StepContent {
  /** Path of the SVG file, without its extension, from the directory named after the guide's `key`. */
  drawing: string;
  title: string;
  caption: string;
  /** What to say: written out, or taken from the Quran by reference. */
  words?: Words | { verseReference: string; transliteration: string };
}

export interface IllustratedGuideContent extends ItemContent {
  steps: StepContent[];
}
