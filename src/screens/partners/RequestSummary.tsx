import type { ReactElement } from 'react';
import { AppText, Card, ListGroup, ListRow } from '../../components/ui';
import type { ListedRequest } from '../../hooks/usePartners';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/formatDate';
import { formatFileSize } from '../../i18n/formatQuantity';

export function RequestSummary({
  request,
}: {
  request: ListedRequest;
}): ReactElement {
  const { attachment, translationDirection } = request;
  return (
    <>
      <Card>
        <AppText variant="secondary" color="textSecondary">
          {t('partners.request.messageOn', {
            date: formatDate(new Date(request.createdAt)),
          })}
        </AppText>
        <AppText selectable variant="reading">
          {request.message}
        </AppText>
      </Card>
      <ListGroup>
        <ListRow
          icon="account-outline"
          title={request.contactName}
          subtitle={request.contact}
        />
        {attachment && (
          <ListRow
            icon="file-document-outline"
            title={attachment.fileName}
            subtitle={formatFileSize(attachment.sizeBytes)}
          />
        )}
        {translationDirection && (
          <ListRow
            icon="translate"
            title={t(`partners.direction.${translationDirection}`)}
          />
        )}
      </ListGroup>
    </>
  );
}
