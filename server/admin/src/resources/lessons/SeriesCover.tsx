import { Avatar } from '@mui/material';
import type { ReactElement } from 'react';
import { ImageThumbnail } from '../../components/ImageThumbnail';
import { ARABIC_FONT_FAMILY, colors } from '../../theme';
import type { SeriesRecord } from './labels';

const TINT_GRADIENTS: Record<SeriesRecord['tint'], string> = {
  green: '#3D8B6F, #21463C',
  gold: '#B3965A, #674F32',
  blue: '#3F6E8C, #1D3447',
  clay: '#B4694A, #64331F',
  plum: '#6F5A86, #352A47',
};

interface SeriesCoverProps {
  series: Pick<SeriesRecord, 'coverId' | 'coverWord' | 'tint'>;
  size: number;
}

export function SeriesCover({
  series: { coverId, coverWord, tint },
  size,
}: SeriesCoverProps): ReactElement {
  if (coverId) return <ImageThumbnail imageId={coverId} width={size} />;
  return (
    <Avatar
      aria-hidden
      variant="rounded"
      sx={{
        width: size,
        height: size,
        background: `linear-gradient(160deg, ${TINT_GRADIENTS[tint]})`,
        color: colors.goldOnDark,
        fontFamily: ARABIC_FONT_FAMILY,
        fontSize: size * 0.3,
      }}
    >
      {coverWord || ' '}
    </Avatar>
  );
}
