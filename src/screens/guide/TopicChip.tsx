import { useState, type ReactElement } from 'react';
import { Chip, OptionSheet } from '../../components/ui';
import { t } from '../../i18n';
import type {
  GuideItem,
  GuideTopic,
} from '../../services/queries/guideQueries';

interface TopicChipProps {
  /** Only the topics of these items are offered. */
  items: GuideItem[];
  value: GuideTopic | undefined;
  onChange: (topic: GuideTopic | undefined) => void;
}

export function TopicChip({
  items,
  value,
  onChange,
}: TopicChipProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = [...new Set(items.map(({ topic }) => topic))]
    .map((topic) => ({ value: topic, label: t(`guide.topics.${topic}`) }))
    .sort((first, second) => first.label.localeCompare(second.label, 'fr'));
  return (
    <>
      <Chip
        icon="tune-variant"
        label={value ? t(`guide.topics.${value}`) : t('guide.topic')}
        isSelected={value ? true : undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        label={t('guide.topic')}
        options={[
          { value: undefined, label: t('guide.allTopics') },
          ...options,
        ]}
        value={value}
        onChange={onChange}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
