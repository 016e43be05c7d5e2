import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ContentPlaceholder } from '../../components/ContentPlaceholder';
import { getTintByIndex } from '../../components/getTintByIndex';
import {
  Cover,
  ListGroup,
  ListRow,
  Screen,
  ScreenBody,
  ScreenHeader,
  screenStyles,
  SegmentedControl,
} from '../../components/ui';
import { useArabicContent } from '../../hooks/useArabic';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { AlphabetGrid } from './AlphabetGrid';

const SECTIONS = ['alphabet', 'vocabulary'] as const;

export function ArabicScreen({
  navigation,
}: ScreenProps<'Arabic'>): ReactElement {
  const query = useArabicContent();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('alphabet');
  const title = t('arabic.title');
  if (!query.data?.letters.length) {
    return <ContentPlaceholder title={title} query={query} reason="empty" />;
  }

  const { letters, lists } = query.data;
  return (
    <Screen>
      <ScreenHeader title={title} />
      {lists.length > 0 && (
        <View style={screenStyles.toolbar}>
          <SegmentedControl
            label={t('arabic.sections.label')}
            options={SECTIONS.map((value) => ({
              value,
              label: t(`arabic.sections.${value}`),
            }))}
            value={section}
            onChange={setSection}
          />
        </View>
      )}
      <ScreenBody key={section}>
        {section === 'alphabet' ? (
          <AlphabetGrid letters={letters} />
        ) : (
          <ListGroup>
            {lists.map(({ id, titleAr, words, ...list }, index) => (
              <ListRow
                key={id}
                leading={
                  <Cover
                    tint={getTintByIndex(index)}
                    height={72}
                    arabicWord={titleAr}
                  />
                }
                title={list.title}
                subtitle={t('arabic.wordCount', { count: words.length })}
                onPress={() => navigation.navigate('VocabularyList', { id })}
              />
            ))}
          </ListGroup>
        )}
      </ScreenBody>
    </Screen>
  );
}
