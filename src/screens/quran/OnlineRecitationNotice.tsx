import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice, screenStyles } from '../../components/ui';
import type { Track } from '../../domain/player/track';
import { useIsPlayable } from '../../hooks/usePlayer';
import { t } from '../../i18n';
import { spacing } from '../../theme';

export function OnlineRecitationNotice({
  track,
}: {
  track: Track;
}): ReactElement | null {
  if (useIsPlayable(track)) return null;
  return (
    <View style={[screenStyles.toolbar, styles.notice]}>
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        message={t('quran.audioOnline')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingTop: spacing.sm } });
