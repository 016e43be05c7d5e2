import { useState, type ReactElement } from 'react';
import { TextScaleRow } from '../../components/TextScaleRow';
import {
  IconButton,
  ListGroup,
  SegmentedControl,
  Sheet,
  SwitchRow,
} from '../../components/ui';
import { useQuranReader, useSurah } from '../../hooks/useQuran';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { READER_VIEWS } from '../../store/quranReaderStore';

/** Opens the reader's settings, in a sheet low enough to leave the verses in view. */
export function DisplayButton({
  surahNumber,
}: {
  surahNumber: number;
}): ReactElement {
  const { setState } = useServices().quranReaderStore;
  const settings = useQuranReader((state) => state);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // The text pack of version 1.0 has none.
  const isTransliterationMissing =
    useSurah(surahNumber).data?.verses[0]?.transliteration === '';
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
        <SegmentedControl
          label={t('quran.display.view')}
          options={READER_VIEWS.map((view) => ({
            value: view,
            label: t(`quran.display.views.${view}`),
          }))}
          value={settings.view}
          onChange={(view) => setState({ view })}
        />
        <ListGroup>
          <TextScaleRow
            percent={settings.textScalePercent}
            onChange={(textScalePercent) => setState({ textScalePercent })}
          />
          <SwitchRow
            title={t('quran.display.transliteration')}
            subtitle={t(
              isTransliterationMissing
                ? 'quran.display.transliterationMissing'
                : 'quran.display.transliterationHint',
            )}
            isOn={settings.isTransliterationVisible}
            onChange={(isTransliterationVisible) =>
              setState({ isTransliterationVisible })
            }
          />
          {settings.view === 'verses' && (
            <SwitchRow
              title={t('quran.display.translation')}
              isOn={settings.isTranslationVisible}
              onChange={(isTranslationVisible) =>
                setState({ isTranslationVisible })
              }
            />
          )}
        </ListGroup>
      </Sheet>
    </>
  );
}
