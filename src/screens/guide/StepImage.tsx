import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RemoteImage } from '../../components/RemoteImage';
import { AppText, Icon } from '../../components/ui';
import { useCachedImage } from '../../hooks/useCachedImage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n';
import type { GuideStep } from '../../services/queries/guideQueries';
import { colors, radii, spacing } from '../../theme';

export const STEP_ASPECT_RATIO = 4 / 3;

interface StepImageProps {
  step: Pick<GuideStep, 'imageUrl' | 'title'>;
  isRounded?: boolean;
}

export function StepImage({
  step: { imageUrl, title },
  isRounded = true,
}: StepImageProps): ReactElement {
  const isOnline = useIsOnline();
  const { hasFailed } = useCachedImage(imageUrl);
  return (
    <View style={[styles.frame, isRounded && styles.rounded]}>
      {hasFailed && (
        <>
          <Icon
            name={isOnline ? 'image-off-outline' : 'cloud-off-outline'}
            size={32}
            color={colors.textSecondary}
          />
          <AppText variant="secondary" color="textSecondary" align="center">
            {t(isOnline ? 'guide.steps.imageFailed' : 'common.availableOnline')}
          </AppText>
        </>
      )}
      <RemoteImage
        path={imageUrl}
        aria-label={title}
        role="img"
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: STEP_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  rounded: { borderRadius: radii.hero },
});
