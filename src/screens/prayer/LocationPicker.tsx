import { useCallback, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import {
  Button,
  ListGroup,
  Notice,
  ScreenBody,
  TextField,
} from '../../components/ui';
import type { TablePlace } from '../../domain/location/place';
import { guessPostalCountry } from '../../domain/location/postalCode';
import { getMethod } from '../../domain/prayer/prayerSettings';
import { getDeviceTimeZone } from '../../domain/time/timeZone';
import { usePlaceSearch, usePreloadPlaces } from '../../hooks/usePlaceSearch';
import { usePrayerSettings } from '../../hooks/usePrayerTimes';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { CountryField } from './CountryField';
import { GpsButton } from './GpsButton';
import { LocationIntro } from './LocationIntro';
import { MethodRow } from './MethodRow';
import { PlaceResults } from './PlaceResults';
import { SearchFailureNotice } from './SearchFailureNotice';

const MAX_INPUT_LENGTH = 60;

interface LocationPickerProps {
  shouldLocateOnOpen?: boolean;
  onDone?: () => void;
}

export function LocationPicker({
  shouldLocateOnOpen = false,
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
  const [chosenMethod, setChosenMethod] = useState(settings.chosenMethod);

  const {
    data: result,
    isError,
    isPlaceholderData,
  } = usePlaceSearch(input, countryCode);
  const preloadPlaces = usePreloadPlaces(countryCode);
  const places = result?.status === 'found' ? result.places : [];
  const selectedPlace =
    places.length === 1
      ? places[0]
      : places.find((place) => place === pressedPlace);

  const selectResult = useCallback((place: TablePlace | undefined) => {
    Keyboard.dismiss();
    setPressedPlace(place);
  }, []);

  function confirmPlace(place: TablePlace): void {
    prayerSettingsStore.setState({ chosenMethod });
    location.selectPlace(place);
    onDone?.();
  }

  return (
    <ScreenBody>
      <LocationIntro />
      <View style={styles.fields}>
        <CountryField countryCode={countryCode} onChange={setCountryCode} />
        <TextField
          onFocus={preloadPlaces}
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
              method={getMethod({ chosenMethod, place: selectedPlace })}
              onChange={setChosenMethod}
            />
          </ListGroup>
          <Button
            label={t('prayer.location.confirm')}
            isBusy={isPlaceholderData}
            onPress={() => confirmPlace(selectedPlace)}
          />
        </>
      )}
      <GpsButton shouldLocateOnOpen={shouldLocateOnOpen} onLocated={onDone} />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  input: { flexGrow: 3, flexBasis: 150 },
});
