import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button } from '../../components/ui';
import { t } from '../../i18n';

/** Longer than about five lines on a phone, so that three lines always hide something. */
const LONG_TEXT_LENGTH = 240;

/** Collapsed when long, so that the first episodes stay in view. */
export function SeriesDescription({ text }: { text: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = text.length > LONG_TEXT_LENGTH && !isExpanded;
  return (
    <View>
      <AppText
        color="textSecondary"
        numberOfLines={isCollapsed ? 3 : undefined}
      >
        {text}
      </AppText>
      {isCollapsed && (
        <Button
          variant="text"
          label={t('lessons.readMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
