import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OnlineOnlyNotice } from '../../components/player/OnlineOnlyNotice';
import { ContentPlaceholder } from '../../components/ContentPlaceholder';
import {
  Button,
  ListGroupItem,
  Screen,
  ScreenHeader,
  screenStyles,
  VirtualList,
} from '../../components/ui';
import { useArabicContent } from '../../hooks/useArabic';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { createWordTrack } from '../../services/tracks/arabicTracks';
import { WordRow } from './WordRow';

export function VocabularyListScreen({
  route,
  navigation,
}: ScreenProps<'VocabularyList'>): ReactElement {
  const query = useArabicContent();
  const list = query.data?.lists.find(({ id }) => id === route.params.id);
  if (!list) {
    return (
      <ContentPlaceholder
        title={t('arabic.title')}
        query={query}
        reason="removed"
      />
    );
  }

  const count = list.words.length;
  const [track] = list.words.flatMap(
    (word) => createWordTrack(list, word) ?? [],
  );
  return (
    <Screen
      footer={
        <Button
          icon="cards-outline"
          label={t('arabic.review.start')}
          onPress={() => navigation.navigate('CardReview', { listId: list.id })}
          style={screenStyles.fill}
        />
      }
    >
      <ScreenHeader
        title={list.title}
        subtitle={t('arabic.wordCount', { count })}
      />
      {track && (
        <View style={screenStyles.toolbar}>
          <OnlineOnlyNotice track={track} />
        </View>
      )}
      <VirtualList
        data={list.words}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === count - 1}>
            <WordRow list={list} word={item} />
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}
