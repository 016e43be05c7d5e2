import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MarkdownText } from '../../components/markdown/MarkdownText';
import { NewsByline } from '../../components/news/NewsByline';
import { NewsCover } from '../../components/news/NewsCover';
import { AppText, IconButton, Screen, ScreenHeader } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { useShareText } from '../../hooks/useShareText';
import { t } from '../../i18n';
import type { NewsItem } from '../../services/queries/newsQueries';
import { createNewsTrack } from '../../services/tracks/newsTracks';
import { colors, radii, spacing } from '../../theme';
import { CollectionCard } from './CollectionCard';
import { NewsRecording } from './NewsRecording';
import { StatusBarScrim } from './StatusBarScrim';

const COVER_HEIGHT = 240;

export function NewsArticle({ item }: { item: NewsItem }): ReactElement {
  const { api, openings } = useServices();
  const shareText = useShareText();
  const insets = useSafeAreaInsets();
  const track = createNewsTrack(item);

  useEffect(() => openings.count('news', item.id), [item.id, openings]);

  function shareItem(): void {
    shareText({
      title: item.title,
      message: item.title,
      url: api.resolveUrl(`/share/news/${item.id}`),
    });
  }

  return (
    <Screen isEdgeToEdge hasDarkTop>
      <View style={styles.cover}>
        <NewsCover item={item} height={COVER_HEIGHT + insets.top} isBanner />
        <StatusBarScrim height={insets.top * 2} />
      </View>
      <View style={{ marginTop: insets.top }}>
        <ScreenHeader
          variant="onImage"
          action={
            <IconButton
              icon="share-variant-outline"
              variant="onImage"
              label={t('common.share')}
              onPress={shareItem}
            />
          }
        />
      </View>
      {/* The article slides over the cover and stops under the header, which stays legible. */}
      <ScrollView
        bounces={false}
        style={styles.scroller}
        contentContainerStyle={styles.scrollContent}
      >
        <View style={styles.article}>
          <NewsByline item={item} isInArticle />
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.6}>
            {item.title}
          </AppText>
          {item.collection && <CollectionCard collection={item.collection} />}
          {track && <NewsRecording track={track} />}
          <MarkdownText text={item.body} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const roundedTop = {
  borderTopLeftRadius: radii.hero,
  borderTopRightRadius: radii.hero,
};

const styles = StyleSheet.create({
  cover: { position: 'absolute', top: 0, left: 0, right: 0 },
  scroller: roundedTop,
  scrollContent: { flexGrow: 1, paddingTop: COVER_HEIGHT - 60 - radii.hero },
  article: {
    ...roundedTop,
    flexGrow: 1,
    gap: spacing.md,
    padding: 20,
    backgroundColor: colors.surface,
  },
});
