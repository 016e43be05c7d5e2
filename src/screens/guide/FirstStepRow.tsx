import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatGuideCaption } from '../../components/guide/guidePresentation';
import { ArtworkCover } from '../../components/player/ArtworkCover';
import { Icon, ListRow, Touchable } from '../../components/ui';
import { getGuideArtwork } from '../../domain/guide/getGuideArtwork';
import type { Checklist } from '../../hooks/useChecklist';
import { t } from '../../i18n';
import type { GuideItem } from '../../services/queries/guideQueries';
import { colors, MIN_TOUCH_SIZE } from '../../theme';
import { useOpenGuideItem } from './useOpenGuideItem';

interface FirstStepRowProps {
  guide: GuideItem;
  number: number;
  isNext: boolean;
  checklist: Checklist;
}

/** Its checkbox lets a user skip a guide that they already know, or take one again. */
export function FirstStepRow({
  guide,
  number,
  isNext,
  checklist,
}: FirstStepRowProps): ReactElement {
  const { id, title } = guide;
  const isChecked = checklist.isChecked(id);
  return (
    <ListRow
      title={`${number}. ${title}`}
      subtitle={
        isNext ? t('guide.firstSteps.upNext') : formatGuideCaption(guide)
      }
      leading={<ArtworkCover artwork={getGuideArtwork(guide)} height={52} />}
      action={
        <Touchable
          role="checkbox"
          aria-checked={isChecked}
          aria-label={t('guide.firstSteps.guideDone', { title })}
          onPress={() => checklist.toggleItem(id)}
          style={styles.checkbox}
        >
          <Icon
            name={isChecked ? 'check-circle' : 'circle-outline'}
            size={26}
            color={isChecked ? colors.primary : colors.borderStrong}
          />
        </Touchable>
      }
      onPress={useOpenGuideItem(id)}
    />
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
