import type { ReactElement } from 'react';
import { AppText } from '../../components/ui';

const MAX_HEADING_LENGTH = 160;

/** A short question reads as a title, and a long one as a paragraph. */
export function QuestionText({ text }: { text: string }): ReactElement {
  return (
    <AppText
      role="heading"
      selectable
      variant={text.length <= MAX_HEADING_LENGTH ? 'heading' : 'reading'}
    >
      {text}
    </AppText>
  );
}
