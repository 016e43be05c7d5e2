import type { ReactElement } from 'react';
import { useFieldValue } from 'react-admin';
import { ARABIC_STYLE } from '../theme';

export function ArabicField({ source }: { source: string }): ReactElement {
  return (
    <span dir="rtl" lang="ar" style={{ ...ARABIC_STYLE, whiteSpace: 'nowrap' }}>
      {useFieldValue({ source })}
    </span>
  );
}
