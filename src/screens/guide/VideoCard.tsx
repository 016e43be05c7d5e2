import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatGuideCaption } from '../../components/guide/guidePresentation';
import { ArtworkCover } from '../../components/player/ArtworkCover';
import { TrackProgress } from '../../components/player/TrackProgress';
import { AppText, Card } from '../../components/ui';
import { getGuideArtwork } from '../../domain/guide/getGuideArtwork';
import { useIsPlayable } from '../../hooks/usePlayer';
import { t } from '../../i18n';
import { formatTimecode } from '../../i18n/formatQuantity';
import type { GuideRecording } from '../../services/queries/guideQueries';
import { colors, radii, spacing } from '../../theme';
import { createGuideTrack } from '../../services/tracks/guideTracks';
import { useOpenGuideItem } from './useOpenGuideItem';

export function VideoCard({ video }: { video: GuideRecording }): ReactElement {
  const track = createGuideTrack(video);
  const detail = useIsPlayable(track, 'video')
    ? t(`guide.topics.${video.topic}`)
    : t('common.availableOnline');
  return (
    <Card
      isPadded={false}
      label={`${video.title}, ${formatGuideCaption(video)}, ${detail}`}
      onPress={useOpenGuideItem(video.id)}
    >
      <View>
        <ArtworkCover
          artwork={getGuideArtwork(video)}
          width="100%"
          height={148}
          radius={0}
        />
        <View style={styles.duration}>
          <AppText variant="caption" weight="semiBold" color="onDark">
            {formatTimecode(video.durationSec)}
          </AppText>
        </View>
      </View>
      <View style={styles.texts}>
        <AppText variant="label">{video.title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {`${t('guide.types.video')} · ${detail}`}
        </AppText>
        <TrackProgress track={track} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  duration: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
    backgroundColor: colors.darkSurface,
  },
  texts: { paddingHorizontal: 14, paddingVertical: spacing.md },
});
