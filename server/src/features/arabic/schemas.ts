import { z } from 'zod';
import { editableRecordSchema } from '../../http/crud.js';
import { createTextSchema } from '../../http/schemas.js';
import { audioIdSchema } from '../media/attachedAudio.js';

const letterFields = {
  name: createTextSchema(40),
  nameAr: createTextSchema(40),
  transliteration: createTextSchema(10),
  pronunciation: createTextSchema(500),
  exampleAr: createTextSchema(40),
  exampleTransliteration: createTextSchema(40),
  exampleFr: createTextSchema(80),
};

/** The letter and its rank in the alphabet, which staff cannot change. */
const fixedLetterFields = { position: z.int(), textAr: z.string() };

const wordFields = {
  textAr: createTextSchema(80),
  transliteration: createTextSchema(80),
  meaningFr: createTextSchema(120),
};

const listFields = {
  title: createTextSchema(80),
  titleAr: createTextSchema(20),
};

const audioItemSchema = z.object({
  id: z.uuid(),
  audioUrl: z.string().nullable(),
});

const letterSchema = audioItemSchema
  .extend({ kind: z.literal('letter'), ...fixedLetterFields, ...letterFields })
  .meta({ id: 'ArabicLetter' });

const wordSchema = audioItemSchema
  .extend({ kind: z.literal('word'), listId: z.uuid(), ...wordFields })
  .meta({ id: 'VocabularyWord' });

const listSchema = z
  .object({ id: z.uuid(), ...listFields, words: z.array(wordSchema) })
  .meta({ id: 'VocabularyList' });

export const arabicContentSchema = z
  .object({ letters: z.array(letterSchema), lists: z.array(listSchema) })
  .meta({ id: 'ArabicContent' });

export type ArabicContent = z.infer<typeof arabicContentSchema>;

export const letterInputSchema = z.object({
  ...letterFields,
  audioId: audioIdSchema,
});

export const letterContentSchema = letterInputSchema.extend({
  textAr: z.string().length(1),
});

export const listInputSchema = z.object(listFields);

export const wordInputSchema = z.object({
  ...wordFields,
  listId: z.uuid(),
  audioId: audioIdSchema,
});

const staffAudioFields = { audioId: z.uuid().nullable() };

export const staffLetterSchema = editableRecordSchema
  .extend({ ...fixedLetterFields, ...letterFields, ...staffAudioFields })
  .meta({ id: 'StaffArabicLetter' });

export const staffVocabularyListSchema = editableRecordSchema
  .extend(listInputSchema.shape)
  .meta({ id: 'StaffVocabularyList' });

export const staffWordSchema = editableRecordSchema
  .extend({ ...wordInputSchema.shape, ...staffAudioFields })
  .meta({ id: 'StaffVocabularyWord' });
