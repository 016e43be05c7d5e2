import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton } from '../../components/ui';
import type { Track } from '../../domain/player/track';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { t } from '../../i18n';
import { spacing } from '../../theme';

export function PlayerTitle({ track }: { track: Track }): ReactElement {
  const openUrl = useOpenUrl();
  const { title, author, link } = track;
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant="title"
          color="onDark"
          numberOfLines={2}
        >
          {title}
        </AppText>
        {author ? (
          <AppText color="onDarkSecondary" numberOfLines={1}>
            {author}
          </AppText>
        ) : null}
      </View>
      {link ? (
        <IconButton
          icon="text-box-outline"
          variant="plain"
          color="onDarkSecondary"
          label={t('player.details')}
          onPress={() => openUrl(link)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  texts: { flex: 1 },
});
