import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TopicTile } from '../../components/TopicTile';
import {
  Card,
  ComingSoonRow,
  HubTile,
  LargeTitle,
  Screen,
  ScreenBody,
} from '../../components/ui';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

const TILE_ROWS = [
  [
    { route: 'Quran', icon: 'book-open-page-variant', tint: 'green' },
    { route: 'Invocations', icon: 'heart-outline', tint: 'gold' },
    { route: 'PrayerTimes', icon: 'clock-outline', tint: 'blue' },
  ],
  [
    { route: 'Questions', icon: 'message-question-outline', tint: 'plum' },
    { route: 'DivineNames', icon: 'star-four-points', tint: 'gold' },
    { route: 'Calendar', icon: 'calendar-month-outline', tint: 'clay' },
  ],
  [
    { route: 'Arabic', icon: 'abjad-arabic', tint: 'clay' },
    { route: 'Glossary', icon: 'book-alphabet', tint: 'blue' },
    { route: 'Quiz', icon: 'lightbulb-on-outline', tint: 'green' },
  ],
] as const;

export function ReligionScreen({
  navigation,
}: ScreenProps<'Religion'>): ReactElement {
  return (
    <Screen>
      <ScreenBody>
        <LargeTitle
          title={t('religion.title')}
          subtitle={t('religion.subtitle')}
        />
        <View style={styles.row}>
          <TopicTile
            title={t('religion.guide')}
            subtitle={t('religion.guideHint')}
            icon="compass-outline"
            tint="green"
            onPress={() => navigation.navigate('Guide')}
          />
          <TopicTile
            title={t('religion.lessons')}
            subtitle={t('religion.lessonsHint')}
            icon="headphones"
            tint="blue"
            onPress={() => navigation.navigate('Lessons')}
          />
        </View>
        {TILE_ROWS.map((tiles) => (
          <View key={tiles[0].route} style={styles.row}>
            {tiles.map(({ route, icon, tint }) => (
              <HubTile
                key={route}
                label={t(`religion.tiles.${route}`)}
                icon={icon}
                tint={tint}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </View>
        ))}
        <Card tone="muted" isPadded={false}>
          <ComingSoonRow
            icon="hand-coin-outline"
            title={t('religion.zakat')}
            message={t('religion.zakatNotice')}
          />
        </Card>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
});
