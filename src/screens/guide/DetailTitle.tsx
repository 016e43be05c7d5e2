import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatGuideCaption } from '../../components/guide/guidePresentation';
import { AppText } from '../../components/ui';
import type { GuideItem } from '../../services/queries/guideQueries';

export function DetailTitle({ item }: { item: GuideItem }): ReactElement {
  return (
    <View>
      <AppText role="heading" variant="title">
        {item.title}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {formatGuideCaption(item)}
      </AppText>
    </View>
  );
}
