import type { ReactElement } from 'react';
import { ListGroup, ListRow, SectionHeader } from '../../components/ui';
import type { Place } from '../../domain/location/place';
import { t } from '../../i18n';
import { formatPlaceLabel } from '../../i18n/formatPrayer';

interface RecentPlacesProps {
  places: Place[];
  onSelect: (place: Place) => void;
}

export function RecentPlaces({
  places,
  onSelect,
}: RecentPlacesProps): ReactElement | null {
  if (places.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('prayer.location.recent')} />
      <ListGroup>
        {places.map((place) => (
          <ListRow
            key={`${place.latitude},${place.longitude}`}
            icon="history"
            title={formatPlaceLabel(place)}
            onPress={() => onSelect(place)}
          />
        ))}
      </ListGroup>
    </>
  );
}
