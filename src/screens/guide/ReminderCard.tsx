import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookmarkButton } from '../../components/BookmarkButton';
import { AppText, Badge, Card, Touchable } from '../../components/ui';
import { t } from '../../i18n';
import type { GuideReminder } from '../../services/queries/guideQueries';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { QuotationText } from './QuotationText';
import { useOpenGuideItem } from './useOpenGuideItem';

interface ReminderCardProps {
  reminder: GuideReminder;
  isDaily: boolean;
}

export function ReminderCard({
  reminder: { id, title, topic, quotation, source },
  isDaily,
}: ReminderCardProps): ReactElement {
  const badgeLabel = isDaily
    ? t('guide.dailyReminder')
    : `${t('guide.types.reminder')} · ${t(`guide.topics.${topic}`)}`;
  return (
    <Card tone="gold" isPadded={false}>
      <Touchable
        aria-label={`${badgeLabel}, ${title}, ${quotation.textFr} ${source}`}
        onPress={useOpenGuideItem(id)}
        style={styles.content}
      >
        <View style={styles.badge}>
          <Badge tone="onGold" label={badgeLabel} />
        </View>
        <QuotationText quotation={quotation} isCompact />
        <AppText variant="secondary" color="textSecondary" align="center">
          {source}
        </AppText>
      </Touchable>
      <View style={styles.bookmark}>
        <BookmarkButton targetType="guide" targetId={id} title={title} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg },
  badge: { flexDirection: 'row', paddingRight: MIN_TOUCH_SIZE },
  bookmark: { position: 'absolute', top: 6, right: 6 },
});
