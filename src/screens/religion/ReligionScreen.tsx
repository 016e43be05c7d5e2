import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TileGrid, TopicTile } from '../../components/TopicTile';
import {
  ComingSoonTile,
  HubTile,
  LargeTitle,
  Screen,
  ScreenBody,
} from '../../components/ui';
import { useSeriesList } from '../../hooks/useLessons';
import { useUnreadAnswerIds } from '../../hooks/useUnreadAnswers';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { SearchButton } from './SearchButton';

const TILES = {
  Quran: { icon: 'book-open-page-variant', tint: 'green' },
  Guide: { icon: 'sign-direction', tint: 'clay' },
  Lessons: { icon: 'headphones', tint: 'blue' },
  Invocations: { icon: 'heart-outline', tint: 'gold' },
  PrayerTimes: { icon: 'clock-outline', tint: 'green' },
  Questions: { icon: 'message-question-outline', tint: 'plum' },
  DivineNames: { icon: 'star-four-points', tint: 'gold' },
  Calendar: { icon: 'calendar-month-outline', tint: 'clay' },
  Arabic: { icon: 'abjad-arabic', tint: 'clay' },
  Glossary: { icon: 'book-alphabet', tint: 'blue' },
  Quiz: { icon: 'lightbulb-on-outline', tint: 'green' },
} as const;

type FeaturedRoute = 'Quran' | 'Guide' | 'Lessons' | 'Invocations';

export function ReligionScreen({
  navigation,
}: ScreenProps<'Religion'>): ReactElement {
  const hasUnreadAnswer = useUnreadAnswerIds().length > 0;
  // Without a series, the lessons swap places with the invocations.
  const [featuredRoute, otherRoute] =
    useSeriesList().data?.length === 0
      ? (['Invocations', 'Lessons'] as const)
      : (['Lessons', 'Invocations'] as const);

  function renderTile(route: keyof typeof TILES): ReactElement {
    const isUnread = route === 'Questions' && hasUnreadAnswer;
    return (
      <HubTile
        {...TILES[route]}
        label={t(`religion.tiles.${route}`)}
        badge={isUnread ? t('questions.unread.badge') : undefined}
        onPress={() => navigation.navigate(route)}
      />
    );
  }

  function renderFeaturedTile(route: FeaturedRoute): ReactElement {
    return (
      <TopicTile
        {...TILES[route]}
        title={t(`religion.tiles.${route}`)}
        subtitle={t(`religion.hints.${route}`)}
        arabicTitle={route === 'Quran' ? t('religion.quranAr') : undefined}
        onPress={() => navigation.navigate(route)}
      />
    );
  }

  return (
    <Screen>
      <ScreenBody>
        <LargeTitle
          title={t('religion.title')}
          subtitle={t('religion.subtitle')}
        />
        <SearchButton />
        <TileGrid>{renderFeaturedTile('Quran')}</TileGrid>
        <TileGrid>
          {renderFeaturedTile('Guide')}
          {renderFeaturedTile(featuredRoute)}
        </TileGrid>
        <View style={styles.row}>
          {renderTile(otherRoute)}
          {renderTile('PrayerTimes')}
          {renderTile('Calendar')}
        </View>
        <View style={styles.row}>
          {renderTile('Questions')}
          {renderTile('DivineNames')}
          {renderTile('Arabic')}
        </View>
        <View style={styles.row}>
          {renderTile('Glossary')}
          {renderTile('Quiz')}
          <ComingSoonTile
            icon="hand-coin-outline"
            title={t('religion.zakat')}
            message={t('religion.zakatNotice')}
          />
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
});
