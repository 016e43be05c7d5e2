import type { ReactElement } from 'react';
import { Notice } from '../../components/ui';
import type { PostalCountryCode } from '../../domain/location/postalCode';
import type { PlaceSearchResult } from '../../domain/location/searchPlaces';
import { t } from '../../i18n';

interface SearchFailureNoticeProps {
  status: PlaceSearchResult['status'];
  countryCode: PostalCountryCode | null;
  onSearchByCity: () => void;
}

export function SearchFailureNotice({
  status,
  countryCode,
  onSearchByCity,
}: SearchFailureNoticeProps): ReactElement | null {
  switch (status) {
    case 'found':
    case 'tooShort':
      return null;
    case 'malformedPostalCode':
      // Not an error: every code passes through this state while it is typed.
      return (
        countryCode && (
          <Notice
            message={t(`prayer.location.postalCodeFormats.${countryCode}`)}
          />
        )
      );
    case 'unknownCity':
      return (
        <Notice
          tone="error"
          message={t('prayer.location.failures.unknownCity')}
        />
      );
    case 'unknownPostalCode':
    case 'unsupportedPostalCode':
      return (
        <Notice
          tone="error"
          message={t(`prayer.location.failures.${status}`)}
          action={{
            label: t('prayer.location.searchByCity'),
            onPress: onSearchByCity,
          }}
        />
      );
  }
}
