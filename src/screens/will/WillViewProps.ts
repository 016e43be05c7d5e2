import type { ReactNode } from 'react';
import type { WillEditing } from './useWillEdit';

/** What the editor and the locked view share. */
export interface WillViewProps {
  editing: WillEditing;
  isUnsent: boolean;
  notices: ReactNode;
  renderMenu: (onExport: () => void) => ReactNode;
}
