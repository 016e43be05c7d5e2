import { useCallback, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import {
  Button,
  ListGroup,
  Notice,
  ScreenBody,
  TextField,
} from '../../components/ui';
import type { Place, TablePlace } from '../../domain/location/place';
import { guessPostalCountry } from '../../domain/location/postalCode';
import {
  PUBLISHED_METHODS,
  type CalculationMethod,
} from '../../domain/prayer/calculationMethod';
import { getPlaceSettings } from '../../domain/prayer/placeSettings';
import { getDeviceTimeZone } from '../../domain/time/timeZone';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { usePrayerSettings } from '../../hooks/usePrayerTimes';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { changePlaceSettings } from '../../store/prayerSettingsStore';
import { spacing } from '../../theme';
import { CountryField } from './CountryField';
import { GpsButton } from './GpsButton';
import { LocationIntro } from './LocationIntro';
import { MethodRow } from './MethodRow';
import { PlaceResults } from './PlaceResults';
import { RecentPlaces } from './RecentPlaces';
import { SearchFailureNotice } from './SearchFailureNotice';

const MAX_INPUT_LENGTH = 60;

interface LocationPickerProps {
  shouldLocateOnOpen?: boolean;
  confirmLabel?: string;
  onDone?: () => void;
}

export function LocationPicker({
  shouldLocateOnOpen = false,
  confirmLabel = t('prayer.location.confirm'),
  onDone,
}: LocationPickerProps): ReactElement {
  const { location, prayerSettingsStore } = useServices();
  const settings = usePrayerSettings((state) => state);
  const inputRef = useRef<TextInput>(null);
  const [countryCode, setCountryCode] = useState(() =>
    guessPostalCountry(settings.place, getDeviceTimeZone()),
  );
  const [input, setInput] = useState('');
  const [pressedPlace, setPressedPlace] = useState<TablePlace>();
  const [chosenMethod, setChosenMethod] = useState<CalculationMethod>();

  const {
    data: result,
    isError,
    isPlaceholderData,
  } = usePlaceSearch(input, countryCode);
  const places = result?.status === 'found' ? result.places : [];
  const selectedPlace =
    places.length === 1
      ? places[0]
      : places.find((place) => place === pressedPlace);

  const selectResult = useCallback((place: TablePlace | undefined) => {
    Keyboard.dismiss();
    setPressedPlace(place);
  }, []);

  /** Runs once the place is set, since a method belongs to a place. */
  function finishPicking(): void {
    if (chosenMethod)
      changePlaceSettings(prayerSettingsStore, { method: chosenMethod });
    onDone?.();
  }

  function confirmPlace(place: Place): void {
    location.selectPlace(place);
    finishPicking();
  }

  return (
    <ScreenBody>
      <LocationIntro />
      <View style={styles.fields}>
        <CountryField countryCode={countryCode} onChange={setCountryCode} />
        <TextField
          ref={inputRef}
          label={t(
            countryCode ? 'prayer.location.query' : 'prayer.location.cityQuery',
          )}
          value={input}
          onChangeText={setInput}
          onSubmitEditing={() => selectResult(places[0])}
          maxLength={MAX_INPUT_LENGTH}
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
        />
      </View>
      {isError && (
        <Notice tone="error" message={t('common.errors.unexpected')} />
      )}
      {result && (
        <SearchFailureNotice
          status={result.status}
          countryCode={countryCode}
          onSearchByCity={() => {
            setInput('');
            inputRef.current?.focus();
          }}
        />
      )}
      {places.length > 0 && (
        <PlaceResults
          places={places}
          selectedPlace={selectedPlace}
          onSelect={selectResult}
        />
      )}
      {selectedPlace && (
        <>
          <ListGroup>
            <MethodRow
              choice={
                chosenMethod
                  ? { method: chosenMethod }
                  : getPlaceSettings(settings.placeSettings, selectedPlace)
              }
              methods={PUBLISHED_METHODS}
              onChange={setChosenMethod}
            />
          </ListGroup>
          <Button
            label={confirmLabel}
            isBusy={isPlaceholderData}
            onPress={() => confirmPlace(selectedPlace)}
          />
        </>
      )}
      <GpsButton
        shouldLocateOnOpen={shouldLocateOnOpen}
        onLocated={finishPicking}
      />
      <RecentPlaces places={settings.recentPlaces} onSelect={confirmPlace} />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  input: { flexGrow: 3, flexBasis: 150 },
});
