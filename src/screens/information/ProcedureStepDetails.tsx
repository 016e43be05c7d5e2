import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MarkdownText } from '../../components/markdown/MarkdownText';
import { Button, ListGroup, ListRow } from '../../components/ui';
import { CONTENT_IDS } from '../../domain/content/contentIds.generated';
import { createPhoneUrl } from '../../domain/links/createPhoneUrl';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { t } from '../../i18n';
import type { ProcedureStep } from '../../services/queries/informationQueries';

const PRAYER_STEP_IDS: string[] = (
  ['fr-prayer', 'be-prayer', 'ch-prayer'] as const
).map((key) => CONTENT_IDS.procedureStep[key]);

export function ProcedureStepDetails({
  step: { id, body, otherPhones },
}: {
  step: ProcedureStep;
}): ReactElement {
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  return (
    <>
      <MarkdownText text={body} isCompact />
      {PRAYER_STEP_IDS.includes(id) && (
        <Button
          variant="outline"
          icon="image-multiple-outline"
          label={t('information.death.prayerGuide')}
          onPress={() =>
            navigation.navigate('GuideItem', {
              id: CONTENT_IDS.guideItem['funeral-prayer'],
            })
          }
        />
      )}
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
