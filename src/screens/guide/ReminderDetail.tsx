import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MarkdownText } from '../../components/markdown/MarkdownText';
import {
  AppText,
  Button,
  Card,
  ScreenBody,
  SectionHeader,
  Star,
} from '../../components/ui';
import { useShareText } from '../../hooks/useShareText';
import { t } from '../../i18n';
import type { GuideReminder } from '../../services/queries/guideQueries';
import { colors, radii, spacing } from '../../theme';
import { QuotationText } from './QuotationText';
import { RelatedItems } from './RelatedItems';

export function ReminderDetail({
  reminder,
}: {
  reminder: GuideReminder;
}): ReactElement {
  const shareText = useShareText();
  const { title, quotation, source, body } = reminder;
  const message = `${quotation.textAr}\n\n${quotation.textFr}\n\n${source}`;
  return (
    <ScreenBody>
      <Card tone="gold" style={styles.card}>
        <Star size={22} fill={colors.gold} />
        <AppText
          role="heading"
          variant="heading"
          color="goldText"
          align="center"
        >
          {title}
        </AppText>
        <QuotationText quotation={quotation} />
        <AppText variant="secondary" color="textSecondary" align="center">
          {source}
        </AppText>
      </Card>
      <Button
        icon="share-variant-outline"
        variant="outline"
        label={t('common.share')}
        onPress={() => shareText({ title, message })}
      />
      {body !== '' && (
        <>
          <SectionHeader title={t('guide.reflection')} />
          <MarkdownText text={body} />
        </>
      )}
      <RelatedItems item={reminder} />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xl,
    borderRadius: radii.hero,
  },
});
