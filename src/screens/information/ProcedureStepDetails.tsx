import type { ReactElement } from 'react';
import { MarkdownText } from '../../components/markdown/MarkdownText';
import { ListGroup, ListRow } from '../../components/ui';
import { createPhoneUrl } from '../../domain/links/createPhoneUrl';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { t } from '../../i18n';
import type { ProcedureStep } from '../../services/queries/informationQueries';

export function ProcedureStepDetails({
  step: { body, otherPhones },
}: {
  step: ProcedureStep;
}): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <>
      <MarkdownText text={body} isCompact />
      {otherPhones.length > 0 && (
        <ListGroup>
          {otherPhones.map(({ label, number, isSmsOnly }) => (
            <ListRow
              key={`${label} ${number}`}
              icon={isSmsOnly ? 'message-text-outline' : 'phone-outline'}
              title={
                isSmsOnly
                  ? t('information.death.sendSms', { number })
                  : t('information.death.call', { number })
              }
              subtitle={label}
              accessory={null}
              onPress={() =>
                openUrl(createPhoneUrl(number, isSmsOnly ? 'sms' : 'tel'))
              }
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
