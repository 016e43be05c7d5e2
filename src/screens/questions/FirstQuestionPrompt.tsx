import type { ReactElement } from 'react';
import { EmptyState } from '../../components/ui';
import { useSurah } from '../../hooks/useQuran';
import { t } from '../../i18n';
import { useAskAction } from './useAskAction';

/** The supplication for knowledge is the last four words of this verse. */
const QUOTATION = { surah: 20, verse: 114, wordCount: 4 };

export function FirstQuestionPrompt(): ReactElement {
  const verse = useSurah(QUOTATION.surah).data?.verses[QUOTATION.verse - 1];
  return (
    <EmptyState
      icon="message-question-outline"
      title={t('questions.mine.empty.title')}
      message={t('questions.mine.empty.message')}
      action={useAskAction()}
      verse={
        verse && {
          textAr: verse.textAr.split(' ').slice(-QUOTATION.wordCount).join(' '),
          source: t('questions.mine.verseSource', QUOTATION),
        }
      }
    />
  );
}
