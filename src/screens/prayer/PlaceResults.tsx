import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card, ChoiceRow, ListGroup } from '../../components/ui';
import type { TablePlace } from '../../domain/location/place';
import { t } from '../../i18n';
import { formatPlaceLabel, formatRegion } from '../../i18n/formatPrayer';

interface PlaceResultsProps {
  places: TablePlace[];
  /** Shown alone, in place of the list. */
  selectedPlace: TablePlace | undefined;
  onSelect: (place: TablePlace | undefined) => void;
}

export const PlaceResults = memo(function PlaceResults({
  places,
  selectedPlace,
  onSelect,
}: PlaceResultsProps): ReactElement {
  function renderChoice(place: TablePlace, index = 0): ReactElement {
    const isSelected = place === selectedPlace;
    return (
      <ChoiceRow
        // A keystroke then updates the rows instead of mounting new ones.
        key={index}
        role="radio"
        title={formatPlaceLabel(place)}
        subtitle={formatRegion(place)}
        isChecked={isSelected}
        onPress={() => onSelect(isSelected ? undefined : place)}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={t('prayer.location.results')}>
      {selectedPlace ? (
        <Card tone="primary" isPadded={false}>
          {renderChoice(selectedPlace)}
        </Card>
      ) : (
        <ListGroup>{places.map(renderChoice)}</ListGroup>
      )}
    </View>
  );
});
