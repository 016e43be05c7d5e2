import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SelectField } from '../../components/ui';
import {
  POSTAL_COUNTRY_CODES,
  type PostalCountryCode,
} from '../../domain/location/postalCode';
import { t } from '../../i18n';

const COUNTRY_CHOICES = [...POSTAL_COUNTRY_CODES, 'other'] as const;

/** Holds the longest country name at the default text size. */
const MIN_WIDTH = 144;

interface CountryFieldProps {
  /** Null for a country that has no postal table. */
  countryCode: PostalCountryCode | null;
  onChange: (countryCode: PostalCountryCode | null) => void;
}

export const CountryField = memo(function CountryField({
  countryCode,
  onChange,
}: CountryFieldProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <SelectField
      label={t('prayer.location.country')}
      options={COUNTRY_CHOICES.map((value) => ({
        value,
        label: t(`prayer.location.countries.${value}`),
      }))}
      value={countryCode ?? 'other'}
      onChange={(value) => onChange(value === 'other' ? null : value)}
      style={{ flexGrow: 1, flexBasis: MIN_WIDTH * fontScale }}
    />
  );
});
