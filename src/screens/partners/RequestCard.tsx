import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OutboxBadge } from '../../components/OutboxBadge';
import { AppText, Badge, Card, Icon } from '../../components/ui';
import type { ListedRequest } from '../../hooks/usePartners';
import { useRelativeDate } from '../../hooks/useRelativeDate';
import { t } from '../../i18n';
import { colors, spacing } from '../../theme';
import { PartnerCover } from './PartnerCover';
import { UploadProgress } from './UploadProgress';

const STATUS_TONES = {
  sent: 'green',
  seen: 'blue',
  closed: 'neutral',
} as const;

export function RequestCard({
  request,
}: {
  request: ListedRequest;
}): ReactElement {
  const navigation = useNavigation();
  const dateLabel = useRelativeDate(request.createdAt);
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('PartnerRequest', { id: request.id })}
    >
      <View style={styles.row}>
        <PartnerCover partner={request.partner} size={48} />
        <View style={styles.texts}>
          <AppText weight="semiBold">{request.partner.name}</AppText>
          <View style={styles.status}>
            {request.isSent ? (
              <Badge
                label={t(`partners.request.status.${request.status}`)}
                tone={STATUS_TONES[request.status]}
              />
            ) : (
              <OutboxBadge status={request.status} />
            )}
            <AppText variant="caption" color="textSecondary">
              {dateLabel}
            </AppText>
          </View>
        </View>
        <Icon name="chevron-right" color={colors.textSecondary} />
      </View>
      <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
        {request.message}
      </AppText>
      {!request.isSent && request.rejection && (
        <AppText variant="secondary" color="error">
          {request.rejection.message}
        </AppText>
      )}
      <UploadProgress request={request} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
