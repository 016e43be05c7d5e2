import { useState, type ReactElement } from 'react';
import {
  IconButton,
  ListGroup,
  ListRow,
  Sheet,
  Stepper,
  SwitchRow,
} from '../../components/ui';
import { useQuranReader } from '../../hooks/useQuran';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';

const TEXT_SCALE_PERCENT = { min: 80, max: 180, step: 20 };

/** Opens the reader's settings, in a sheet low enough to leave the verses in view. */
export function DisplayButton(): ReactElement {
  const { quranReaderStore } = useServices();
  const percent = useQuranReader((state) => state.textScalePercent);
  const hasTranslation = useQuranReader((state) => state.isTranslationVisible);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="format-size"
        label={t('quran.display.title')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        title={t('quran.display.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <ListGroup>
          <ListRow
            title={t('quran.display.textSize')}
            action={
              <Stepper
                {...TEXT_SCALE_PERCENT}
                label={t('quran.display.textSize')}
                value={percent}
                valueText={t('quran.display.percent', { percent })}
                onChange={(textScalePercent) =>
                  quranReaderStore.setState({ textScalePercent })
                }
              />
            }
          />
          <SwitchRow
            title={t('quran.display.translation')}
            isOn={hasTranslation}
            onChange={(isTranslationVisible) =>
              quranReaderStore.setState({ isTranslationVisible })
            }
          />
        </ListGroup>
      </Sheet>
    </>
  );
}
