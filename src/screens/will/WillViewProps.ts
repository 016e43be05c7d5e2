import type { ReactNode } from 'react';
import type { BackupStatus } from '../../domain/will/willRecord';
import type { WillEditing } from './useWillEdit';

/** What the editor and the locked view share. */
export interface WillViewProps {
  editing: WillEditing;
  backupStatus: BackupStatus;
  notices: ReactNode;
  renderMenu: (onExport?: () => void) => ReactNode;
}
