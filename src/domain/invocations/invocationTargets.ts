import { CONTENT_IDS } from '../content/contentIds.generated';

export interface InvocationTarget {
  /** The id of the occasion. */
  id: string;
  invocationId?: string;
}

const { occasion, invocation } = CONTENT_IDS;

/** The shipped items that other screens open. An editor may have deleted any of them. */
export const INVOCATION_TARGETS = {
  morning: { id: occasion.morning },
  evening: { id: occasion.evening },
  iftar: { id: occasion.fasting, invocationId: invocation['fasting-breaking'] },
  laylatAlQadr: {
    id: occasion.fasting,
    invocationId: invocation['fasting-laylat-al-qadr'],
  },
  eid: { id: occasion.eid },
} as const satisfies Record<string, InvocationTarget>;

export type InvocationKey = keyof typeof INVOCATION_TARGETS;
