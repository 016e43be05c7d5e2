import type { ReactElement } from 'react';
import { formatGuideCaption } from '../../components/guide/guidePresentation';
import { ArtworkCover } from '../../components/player/ArtworkCover';
import { PlayButton } from '../../components/player/PlayButton';
import { ListRow } from '../../components/ui';
import { getGuideArtwork } from '../../domain/guide/getGuideArtwork';
import type { GuideItem } from '../../services/queries/guideQueries';
import { createGuideTrack } from '../../services/tracks/guideTracks';
import { useOpenGuideItem } from './useOpenGuideItem';

export function GuideRow({ item }: { item: GuideItem }): ReactElement {
  return (
    <ListRow
      title={item.title}
      subtitle={formatGuideCaption(item)}
      leading={<ArtworkCover artwork={getGuideArtwork(item)} height={60} />}
      action={
        item.type === 'audio' && <PlayButton track={createGuideTrack(item)} />
      }
      onPress={useOpenGuideItem(item.id)}
    />
  );
}
