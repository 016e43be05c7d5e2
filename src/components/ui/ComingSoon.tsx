import { useState, type ReactElement } from 'react';
import { t } from '../../i18n';
import { Badge } from './Badge';
import { EmptyState } from './EmptyState';
import { HubTile } from './HubTile';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetVisibilityProps } from './Sheet';

interface ComingSoonProps {
  icon: IconName;
  message: string;
}

function ComingSoonSheet({
  icon,
  message,
  ...sheetProps
}: ComingSoonProps & SheetVisibilityProps): ReactElement {
  return (
    <Sheet title={t('common.comingSoon')} isTitleHidden {...sheetProps}>
      <EmptyState
        isCompact
        icon={icon}
        title={t('common.comingSoon')}
        message={message}
        action={{ label: t('common.understood'), onPress: sheetProps.onClose }}
      />
    </Sheet>
  );
}

/** A greyed-out row that opens only its notice. */
export function ComingSoonRow({
  title,
  icon,
  message,
}: ComingSoonProps & { title: string }): ReactElement {
  const [isNoticeVisible, setIsNoticeVisible] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        tone="muted"
        accessory={<Badge label={t('common.soon')} />}
        onPress={() => setIsNoticeVisible(true)}
      />
      <ComingSoonSheet
        icon={icon}
        message={message}
        isVisible={isNoticeVisible}
        onClose={() => setIsNoticeVisible(false)}
      />
    </>
  );
}

/** A greyed-out tile that opens only its notice. */
export function ComingSoonTile({
  title,
  icon,
  message,
}: ComingSoonProps & { title: string }): ReactElement {
  const [isNoticeVisible, setIsNoticeVisible] = useState(false);
  return (
    <>
      <HubTile
        label={title}
        icon={icon}
        badge={t('common.soon')}
        onPress={() => setIsNoticeVisible(true)}
      />
      <ComingSoonSheet
        icon={icon}
        message={message}
        isVisible={isNoticeVisible}
        onClose={() => setIsNoticeVisible(false)}
      />
    </>
  );
}
