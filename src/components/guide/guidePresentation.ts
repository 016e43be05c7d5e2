import { t } from '../../i18n';
import { formatDuration } from '../../i18n/formatQuantity';
import type { GuideItem } from '../../services/queries/guideQueries';

function formatDetail(item: GuideItem): string {
  switch (item.type) {
    case 'reminder':
      return item.source;
    case 'illustrated':
      return t('guide.stepCount', { count: item.steps.length });
    default:
      return formatDuration(item.durationSec);
  }
}

/** Such as "Illustré · 8 étapes" or "Audio · 5 min". */
export function formatGuideCaption(item: GuideItem): string {
  return `${t(`guide.types.${item.type}`)} · ${formatDetail(item)}`;
}
