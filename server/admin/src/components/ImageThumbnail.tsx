import ImageIcon from '@mui/icons-material/ImageOutlined';
import { Avatar } from '@mui/material';
import type { ReactElement } from 'react';
import { colors } from '../theme';

interface ImageThumbnailProps {
  imageId: string | null | undefined;
  width?: number;
  height?: number;
  alt?: string;
}

export function ImageThumbnail({
  imageId,
  width = 44,
  height = width,
  alt = '',
}: ImageThumbnailProps): ReactElement {
  return (
    <Avatar
      variant="rounded"
      src={imageId ? `/media/${imageId}/thumbnail.webp` : undefined}
      alt={alt}
      sx={{
        width,
        height,
        bgcolor: colors.mutedSurface,
        color: colors.secondaryText,
      }}
    >
      <ImageIcon fontSize="small" />
    </Avatar>
  );
}
