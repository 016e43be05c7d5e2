import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  ListGroup,
  SelectField,
  SwitchRow,
  TextField,
} from '../../components/ui';
import {
  MAX_QUESTION_LENGTH,
  MIN_QUESTION_LENGTH,
} from '../../domain/api/rules.generated';
import {
  countQuestionCharacters,
  QUESTION_TOPICS,
} from '../../domain/questions/questionRules';
import { t } from '../../i18n';
import type { QuestionPayload } from '../../services/questions/createQuestionService';
import { spacing } from '../../theme';

function getExcessMessage(length: number): string | undefined {
  const count = length - MAX_QUESTION_LENGTH;
  return count > 0 ? t('questions.ask.tooLong', { count }) : undefined;
}

function validateText(text: string): string | undefined {
  const length = countQuestionCharacters(text);
  return length < MIN_QUESTION_LENGTH
    ? t('questions.ask.tooShort', { min: MIN_QUESTION_LENGTH })
    : getExcessMessage(length);
}

export function AskFields({
  control,
}: {
  control: Control<QuestionPayload>;
}): ReactElement {
  const topic = useController({
    control,
    name: 'topic',
    rules: { required: t('questions.ask.topicRequired') },
  });
  const text = useController({
    control,
    name: 'text',
    rules: { validate: validateText },
  });
  const consent = useController({ control, name: 'isPublic' });
  const length = countQuestionCharacters(text.field.value);
  const hintName =
    length < MIN_QUESTION_LENGTH ? 'minLengthHint' : 'lengthHint';

  return (
    <View style={styles.fields}>
      <SelectField
        label={t('questions.ask.topic')}
        placeholder={t('questions.ask.topicPlaceholder')}
        value={topic.field.value}
        onChange={topic.field.onChange}
        error={topic.fieldState.error?.message}
        options={QUESTION_TOPICS.map((value) => ({
          value,
          label: t(`questions.topics.${value}`),
        }))}
      />
      {/* No `maxLength`: it counts UTF-16 units, and silently cuts a pasted text. */}
      <TextField
        multiline
        label={t('questions.ask.text')}
        placeholder={t('questions.ask.placeholder')}
        value={text.field.value}
        onChangeText={text.field.onChange}
        error={getExcessMessage(length) ?? text.fieldState.error?.message}
        hint={t(`questions.ask.${hintName}`, {
          length,
          min: MIN_QUESTION_LENGTH,
        })}
      />
      <ListGroup>
        <SwitchRow
          title={t('questions.ask.consent')}
          subtitle={t('questions.ask.consentHint')}
          isOn={consent.field.value}
          onChange={consent.field.onChange}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md } });
