import { useState, type ReactElement, type ReactNode } from 'react';
import { Screen, ScreenHeader, Sheet } from '../../components/ui';
import { endQueue } from '../../domain/player/queue';
import { getVerseCount } from '../../domain/quran/divisions';
import type { VersePosition } from '../../domain/quran/verseId';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useSurah, useSurahs } from '../../hooks/useQuran';
import { useRecitationState } from '../../hooks/useRecitationState';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { DisplayButton } from './DisplayButton';
import { LearningBar } from './LearningBar';
import { LearningForm } from './LearningForm';
import {
  useVerseSelection,
  type LearningPassage,
  type VerseSelection,
} from './useVerseSelection';
import { VerseActions } from './VerseActions';

const DEFAULT_PASSAGE_LENGTH = 3;
const DEFAULT_REPEAT_COUNT = 5;

function createPassage({ surah, verse }: VersePosition): LearningPassage {
  return {
    surah,
    firstVerse: verse,
    lastVerse: Math.min(
      verse + DEFAULT_PASSAGE_LENGTH - 1,
      getVerseCount(surah),
    ),
    repeatCount: DEFAULT_REPEAT_COUNT,
    isHidden: false,
  };
}

interface ReaderFrameProps {
  /** The first verse in view. */
  position: VersePosition;
  subtitle: string | undefined;
  initialSelection?: VersePosition | null;
  children: (selection: VerseSelection, onLearn: () => void) => ReactNode;
}

/** What surrounds the text in every view: the header, the selected verse's actions and learning by heart. */
export function ReaderFrame({
  position,
  subtitle,
  initialSelection = null,
  children,
}: ReaderFrameProps): ReactElement {
  useKeepAwake();
  const { player, recitation } = useServices();
  const { range } = useRecitationState();
  const selection = useVerseSelection(position.surah, initialSelection);
  const { selectedVerse, selectVerse, passage, setPassage } = selection;
  const [isFormVisible, setIsFormVisible] = useState(false);
  const [draft, setDraft] = useState(createPassage(position));
  const surahs = useSurahs().data;
  const { data: currentSurah } = useSurah(position.surah);
  const { data: selectedSurah } = useSurah((selectedVerse ?? position).surah);
  const { data: draftSurah } = useSurah(draft.surah);
  const verse = selectedVerse && selectedSurah?.verses[selectedVerse.verse - 1];

  function openForm(initialPassage: LearningPassage): void {
    setDraft(initialPassage);
    setIsFormVisible(true);
  }

  function startLearning(chosenPassage: LearningPassage): void {
    setIsFormVisible(false);
    selectVerse(null);
    setPassage(chosenPassage);
    if (draftSurah?.verses[chosenPassage.firstVerse - 1]?.audioUrl) {
      recitation.playRange(draftSurah, chosenPassage);
    }
  }

  function stopLearning(): void {
    setPassage(null);
    if (!range) return;
    player.pause();
    player.updateQueue(endQueue);
  }

  return (
    <Screen>
      <ScreenHeader
        title={
          (surahs?.[position.surah - 1] ?? currentSurah)?.transliteration ??
          t('quran.surahNumber', { number: position.surah })
        }
        subtitle={subtitle}
        action={<DisplayButton surahNumber={position.surah} />}
      />
      {passage && (
        <LearningBar
          passage={passage}
          onEdit={() => openForm(passage)}
          onToggleText={() =>
            setPassage({ ...passage, isHidden: !passage.isHidden })
          }
          onStop={stopLearning}
        />
      )}
      {children(selection, () =>
        openForm(createPassage(selectedVerse ?? position)),
      )}
      {selectedSurah && verse && (
        <VerseActions
          surah={selectedSurah}
          verse={verse}
          onLearn={() => openForm(createPassage(selectedVerse))}
          onClose={() => selectVerse(null)}
        />
      )}
      <Sheet
        title={t('quran.learning.title')}
        isVisible={isFormVisible}
        onClose={() => setIsFormVisible(false)}
      >
        {draftSurah && (
          <LearningForm
            key={`${draft.surah}:${draft.firstVerse}`}
            surah={draftSurah}
            initialPassage={draft}
            onSubmit={startLearning}
          />
        )}
      </Sheet>
    </Screen>
  );
}
