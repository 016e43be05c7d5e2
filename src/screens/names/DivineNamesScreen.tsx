import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NoResults } from '../../components/NoResults';
import { PlayButton } from '../../components/player/PlayButton';
import { ContentPlaceholder } from '../../components/reference/ContentPlaceholder';
import {
  AppText,
  Screen,
  ScreenHeader,
  screenStyles,
  SearchField,
  useReducedMotion,
} from '../../components/ui';
import { createTextFilter } from '../../domain/text/createTextFilter';
import { useDivineNames } from '../../hooks/useDivineNames';
import { useCurrentTrackId, useTrackStatus } from '../../hooks/usePlayer';
import type { DivineName } from '../../services/queries/referenceQueries';
import { spacing } from '../../theme';
import { createNameTracks } from './createNameTracks';
import { NameTile, TILE_MARGIN } from './NameTile';

function getSearchTexts(name: DivineName): string[] {
  return [
    String(name.number),
    name.textAr,
    name.transliteration,
    name.meaningFr,
  ];
}

function NameGrid({ names }: { names: DivineName[] }): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<DivineName>>(null);
  const isMotionReduced = useReducedMotion();
  const [searchText, setSearchText] = useState('');
  const currentId = useCurrentTrackId('name');
  const tracks = useMemo(() => createNameTracks(names), [names]);
  const filter = useMemo(
    () => createTextFilter(names, getSearchTexts),
    [names],
  );
  const matches = useMemo(() => filter(searchText), [filter, searchText]);
  const { isPlaying } = useTrackStatus({ kind: 'name', id: currentId ?? '' });
  const playingId = isPlaying ? currentId : null;
  const playingIndex = matches.findIndex(({ id }) => id === playingId);
  // The button pauses the name being played, and otherwise starts from the first.
  const queueTrack = tracks.find(({ id }) => id === playingId) ?? tracks[0];

  useEffect(() => {
    if (playingIndex === -1) return;
    void listRef.current?.scrollToIndex({
      index: playingIndex,
      viewPosition: 0.5,
      animated: !isMotionReduced,
    });
  }, [playingIndex, isMotionReduced]);

  function changeSearchText(text: string): void {
    setSearchText(text);
    listRef.current?.scrollToTop();
  }

  return (
    <>
      <View style={screenStyles.toolbar}>
        <SearchField
          label={t('names.search')}
          value={searchText}
          onChangeText={changeSearchText}
        />
        {queueTrack && (
          <PlayButton
            track={queueTrack}
            getQueue={() => tracks}
            label={t('names.playAll')}
          />
        )}
      </View>
      <FlashList
        ref={listRef}
        data={matches}
        numColumns={2}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <NameTile name={item} isCurrent={item.id === currentId} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={NoResults}
        ListFooterComponent={
          searchText === '' ? (
            <AppText
              variant="secondary"
              color="textSecondary"
              align="center"
              style={styles.origin}
            >
              {t('names.origin')}
            </AppText>
          ) : null
        }
        contentContainerStyle={styles.grid}
      />
    </>
  );
}

export function DivineNamesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useDivineNames();
  const title = t('names.title');
  if (!query.data?.length) {
    return <ContentPlaceholder title={title} query={query} reason="empty" />;
  }
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={t('names.subtitle')} />
      <NameGrid names={query.data} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {
    paddingHorizontal: spacing.lg - TILE_MARGIN,
    paddingBottom: spacing.xl,
  },
  origin: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
