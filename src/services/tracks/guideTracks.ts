import type { DownloadRequest } from '../../domain/downloads/download';
import { getGuideArtwork } from '../../domain/guide/getGuideArtwork';
import type { Track } from '../../domain/player/track';
import { t } from '../../i18n';
import type { GuideRecording, IllustratedGuide } from '../queries/guideQueries';
import { toDownloadFiles, toTrackMedia } from './recordingFields';

export function createGuideTrack(
  item: GuideRecording,
): Track & { download: DownloadRequest } {
  const { id, title } = item;
  const collectionTitle = t('guide.title');
  const link = `oulfa://guide/${id}`;
  return {
    kind: 'guide',
    id,
    title,
    collectionTitle,
    ...toTrackMedia(item),
    link,
    artwork: getGuideArtwork(item),
    download: {
      id: `guide:${id}`,
      title,
      link,
      group: {
        id: 'guide',
        title: collectionTitle,
        tint: 'clay',
        icon: 'compass-outline',
      },
      ...toDownloadFiles(item),
    },
  };
}

/** Null for a step whose words have no recording. */
export function createStepTrack(
  guide: IllustratedGuide,
  stepIndex: number,
): Track | null {
  const step = guide.steps[stepIndex];
  if (!step?.audioUrl) return null;
  return {
    kind: 'step',
    id: `${guide.id}:${stepIndex}`,
    title: step.title,
    collectionTitle: guide.title,
    mediaUrl: step.audioUrl,
    artwork: getGuideArtwork(guide),
    link: `oulfa://guide/${guide.id}`,
  };
}
