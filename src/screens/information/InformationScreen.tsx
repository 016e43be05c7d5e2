import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  ComingSoonSheet,
  Cover,
  HubTile,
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

const COMING_SOON_ICONS = {
  books: 'bookshelf',
  holyMosques: 'mosque',
} as const;

function ComingSoonTile({
  name,
}: {
  name: keyof typeof COMING_SOON_ICONS;
}): ReactElement {
  const [isNoticeVisible, setIsNoticeVisible] = useState(false);
  return (
    <View style={styles.tile}>
      <HubTile
        label={t(`information.${name}.title`)}
        icon={COMING_SOON_ICONS[name]}
        badge={t('common.soon')}
        onPress={() => setIsNoticeVisible(true)}
      />
      <ComingSoonSheet
        icon={COMING_SOON_ICONS[name]}
        message={t(`information.${name}.notice`)}
        isVisible={isNoticeVisible}
        onClose={() => setIsNoticeVisible(false)}
      />
    </View>
  );
}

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
          <ComingSoonTile name="books" />
          <ComingSoonTile name="holyMosques" />
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, flexDirection: 'row' },
});
