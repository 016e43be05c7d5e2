import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MainPackRow } from '../../components/packs/MainPackRow';
import { PackRow } from '../../components/packs/PackRow';
import {
  AppText,
  Icon,
  IconButton,
  ListGroup,
  OptionSheet,
  Sheet,
  Touchable,
} from '../../components/ui';
import { getRecitationPackId } from '../../domain/packs/packId';
import { t } from '../../i18n';
import type { Surah } from '../../services/queries/quranQueries';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { GoToVerseSheet } from './GoToVerseSheet';
import type { Recitation } from './useRecitation';

const REPEAT_COUNTS = [1, 2, 3, 5, 10, Infinity];

type SheetName = 'goTo' | 'repeat' | 'offline';

interface ReaderToolbarProps {
  surah: Surah;
  currentVerse: number;
  recitation: Recitation;
  onGoToVerse: (verseNumber: number) => void;
}

export function ReaderToolbar({
  surah,
  currentVerse,
  recitation: { repeatCount, setRepeatCount },
  onGoToVerse,
}: ReaderToolbarProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const hasAudio = surah.verses.some(({ audioUrl }) => audioUrl);
  const position = { number: currentVerse, verseCount: surah.verseCount };

  function getSheetProps(name: SheetName) {
    return { isVisible: openSheet === name, onClose: () => setOpenSheet(null) };
  }

  function formatRepeatCount(count: number): string {
    if (count === 1) return t('quran.repeat.once');
    if (count === Infinity) return t('quran.repeat.forever');
    return t('quran.repeat.times', { count });
  }

  return (
    <View style={styles.toolbar}>
      <Touchable
        aria-label={t('quran.goTo.button', position)}
        onPress={() => setOpenSheet('goTo')}
        style={[styles.button, styles.position]}
      >
        <AppText {...labelProps} color="primary" style={styles.label}>
          {t('quran.verseOfCount', position)}
        </AppText>
        <Icon name="chevron-down" size={20} color={colors.primary} />
      </Touchable>
      {hasAudio && (
        <Touchable
          aria-label={t('quran.repeat.title')}
          accessibilityHint={formatRepeatCount(repeatCount)}
          onPress={() => setOpenSheet('repeat')}
          style={[styles.button, styles.repeat]}
        >
          <Icon
            name="repeat"
            color={repeatCount > 1 ? colors.primary : colors.textSecondary}
          />
          {repeatCount > 1 && (
            <AppText {...labelProps} color="primary">
              {formatRepeatCount(repeatCount)}
            </AppText>
          )}
        </Touchable>
      )}
      <IconButton
        icon="tray-arrow-down"
        variant="plain"
        label={t('quran.offline.title')}
        onPress={() => setOpenSheet('offline')}
      />

      <GoToVerseSheet
        {...getSheetProps('goTo')}
        verseCount={surah.verseCount}
        onSelect={onGoToVerse}
      />
      <OptionSheet
        {...getSheetProps('repeat')}
        label={t('quran.repeat.title')}
        options={REPEAT_COUNTS.map((count) => ({
          value: count,
          label: formatRepeatCount(count),
        }))}
        value={repeatCount}
        onChange={setRepeatCount}
      />
      <Sheet {...getSheetProps('offline')} title={t('quran.offline.title')}>
        <ListGroup>
          <MainPackRow id="quran_text" />
          {hasAudio && (
            <PackRow
              id={getRecitationPackId(surah.number)}
              icon="headphones"
              title={t('packs.recitation.surahTitle', {
                name: surah.transliteration,
              })}
            />
          )}
        </ListGroup>
      </Sheet>
    </View>
  );
}

const labelProps = {
  variant: 'secondary',
  weight: 'medium',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.3,
} as const;

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  position: { flex: 1, paddingLeft: spacing.xs },
  repeat: { justifyContent: 'center', paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
