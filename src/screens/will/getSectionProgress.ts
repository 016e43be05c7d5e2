import { formatShare, sumShares } from '../../domain/will/bequestShare';
import { WITNESS_COUNT, type WillSection } from '../../domain/will/will';
import type { WillForm } from '../../domain/will/willForm';
import { t } from '../../i18n';

function hasText(text: string): boolean {
  return text.trim() !== '';
}

/** What the header of a closed section says. */
export function getSectionProgress(
  form: WillForm,
  section: WillSection,
): { isComplete: boolean; label: string } {
  switch (section) {
    case 'testator': {
      const texts = [form.testatorName, form.place];
      const isComplete = texts.every(hasText);
      const label = t(`will.progress.${isComplete ? section : 'incomplete'}`);
      return { isComplete, label };
    }
    case 'bequests': {
      const total = sumShares(form.bequests);
      const label = total ? formatShare(total) : t('will.progress.noBequest');
      return { isComplete: total > 0, label };
    }
    case 'witnesses': {
      const completeCount = form.witnesses.filter(
        ({ name, date }) => hasText(name) && hasText(date),
      ).length;
      return {
        isComplete: completeCount === WITNESS_COUNT,
        label: t('will.progress.witnesses', {
          completeCount,
          expectedCount: WITNESS_COUNT,
        }),
      };
    }
    default: {
      const isComplete = hasText(form[section]);
      const label = t(`will.progress.${isComplete ? section : 'empty'}`);
      return { isComplete, label };
    }
  }
}
