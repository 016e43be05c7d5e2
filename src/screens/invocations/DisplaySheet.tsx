import type { ReactElement } from 'react';
import { TextScaleRow } from '../../components/TextScaleRow';
import { ListGroup, Sheet, SwitchRow } from '../../components/ui';
import { useInvocationState } from '../../hooks/useInvocations';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';

interface DisplaySheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function DisplaySheet(props: DisplaySheetProps): ReactElement {
  const { invocationStore } = useServices();
  const percent = useInvocationState((state) => state.textScalePercent);
  const hasTransliteration = useInvocationState(
    (state) => state.isTransliterationVisible,
  );
  return (
    <Sheet title={t('invocations.display.title')} {...props}>
      <ListGroup>
        <TextScaleRow
          percent={percent}
          onChange={(textScalePercent) =>
            invocationStore.setState({ textScalePercent })
          }
        />
        <SwitchRow
          title={t('invocations.display.transliteration')}
          isOn={hasTransliteration}
          onChange={(isTransliterationVisible) =>
            invocationStore.setState({ isTransliterationVisible })
          }
        />
      </ListGroup>
    </Sheet>
  );
}
