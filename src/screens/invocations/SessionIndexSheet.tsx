import type { ReactElement } from 'react';
import {
  Icon,
  ListGroup,
  ListRow,
  NumberStar,
  Sheet,
} from '../../components/ui';
import {
  isInvocationDone,
  type InvocationCounts,
} from '../../domain/invocations/invocationProgress';
import { t } from '../../i18n';
import type { Invocation } from '../../services/queries/invocationQueries';
import { colors } from '../../theme';

interface SessionIndexSheetProps {
  invocations: Invocation[];
  counts: InvocationCounts;
  onSelect: (invocationId: string) => void;
  isVisible: boolean;
  onClose: () => void;
}

export function SessionIndexSheet({
  invocations,
  counts,
  onSelect,
  ...sheetProps
}: SessionIndexSheetProps): ReactElement {
  return (
    <Sheet title={t('invocations.session.index')} {...sheetProps}>
      <ListGroup>
        {invocations.map((invocation, index) => {
          const { id, title, repeatCount } = invocation;
          const isDone = isInvocationDone(invocation, counts);
          return (
            <ListRow
              key={id}
              leading={<NumberStar number={index + 1} />}
              title={title}
              subtitle={
                isDone
                  ? t('invocations.counter.done')
                  : t('invocations.counter.hint', { total: repeatCount })
              }
              accessory={
                isDone ? (
                  <Icon name="check-circle" color={colors.primary} />
                ) : null
              }
              onPress={() => {
                onSelect(id);
                sheetProps.onClose();
              }}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
