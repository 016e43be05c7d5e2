import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  ComingSoonTile,
  Cover,
  LargeTitle,
  ListRow,
  Screen,
  ScreenBody,
} from '../../components/ui';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

const SECTIONS = [
  { key: 'death', route: 'DeathProcedures', icon: 'leaf', tint: 'green' },
  { key: 'will', route: 'Will', icon: 'script-text', tint: 'gold' },
  { key: 'travel', route: 'Travel', icon: 'passport', tint: 'blue' },
] as const;

export function InformationScreen({
  navigation,
}: ScreenProps<'Information'>): ReactElement {
  return (
    <Screen>
      <ScreenBody>
        <LargeTitle
          title={t('information.title')}
          subtitle={t('information.subtitle')}
        />
        {SECTIONS.map(({ key, route, icon, tint }) => (
          <Card key={key} isPadded={false}>
            <ListRow
              title={t(`information.${key}.title`)}
              subtitle={t(`information.${key}.hint`)}
              leading={<Cover tint={tint} icon={icon} height={76} />}
              onPress={() => navigation.navigate(route)}
            />
          </Card>
        ))}
        <View style={styles.tiles}>
          <ComingSoonTile
            icon="bookshelf"
            title={t('information.books.title')}
            message={t('information.books.notice')}
          />
          <ComingSoonTile
            icon="mosque"
            title={t('information.holyMosques.title')}
            message={t('information.holyMosques.notice')}
          />
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.md },
});
