import { FIRST_STEP_IDS } from '../../domain/guide/firstSteps';
import { useChecklist, type Checklist } from '../../hooks/useChecklist';
import { useGuide } from '../../hooks/useGuide';
import type { GuideItem } from '../../services/queries/guideQueries';

export interface FirstSteps {
  /** The guides of the path that are published. */
  guides: GuideItem[];
  /** The first guide that is not finished. */
  nextGuide: GuideItem | undefined;
  checklist: Checklist;
}

export function useFirstSteps(): FirstSteps {
  const { data: items = [] } = useGuide();
  const guides = FIRST_STEP_IDS.flatMap((id) =>
    items.filter((item) => item.id === id),
  );
  const checklist = useChecklist(
    'firstSteps',
    guides.map(({ id }) => id),
  );
  const nextGuide = guides.find(({ id }) => !checklist.isChecked(id));
  return { guides, nextGuide, checklist };
}
