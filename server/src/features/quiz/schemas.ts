import { z } from 'zod';
import { editableRecordSchema } from '../../http/crud.js';
import { createTextSchema } from '../../http/schemas.js';
import { topicIconSchema } from '../content/topicIcons.js';

const OPTION_COUNT = 4;

const optionsSchema = z
  .array(createTextSchema(120))
  .length(OPTION_COUNT)
  .superRefine((options, context) => {
    const optionKeys = options.map((option) => option.toLowerCase());
    const duplicateIndex = optionKeys.findIndex(
      (key, index) => optionKeys.indexOf(key) < index,
    );
    if (duplicateIndex === -1) return;
    context.addIssue({
      code: 'custom',
      path: [duplicateIndex],
      message: 'Cette réponse est déjà proposée.',
    });
  });

const questionFields = {
  prompt: createTextSchema(200),
  options: optionsSchema,
  correctIndex: z
    .int()
    .min(0)
    .max(OPTION_COUNT - 1),
  explanation: createTextSchema(500),
};

const themeFields = {
  title: createTextSchema(40),
  description: createTextSchema(120),
  icon: topicIconSchema,
};

const questionSchema = z
  .object({
    id: z.uuid(),
    theme: z.uuid().describe('The id of the theme, as in an attempt.'),
    ...questionFields,
  })
  .meta({ id: 'QuizQuestion' });

export const themeSchema = z
  .object({ id: z.uuid(), ...themeFields, questions: z.array(questionSchema) })
  .meta({ id: 'QuizTheme' });

export type QuizTheme = z.infer<typeof themeSchema>;

export const themeInputSchema = z.object(themeFields);

export const questionInputSchema = z.object({
  ...questionFields,
  themeId: z.uuid(),
});

export const staffThemeSchema = editableRecordSchema
  .extend(themeInputSchema.shape)
  .meta({ id: 'StaffQuizTheme' });

export const staffQuestionSchema = editableRecordSchema
  .extend(questionInputSchema.shape)
  .meta({ id: 'StaffQuizQuestion' });
