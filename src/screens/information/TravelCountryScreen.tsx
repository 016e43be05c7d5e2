import type { ReactElement } from 'react';
import { ContentPlaceholder } from '../../components/ContentPlaceholder';
import { Screen, ScreenBody, ScreenHeader } from '../../components/ui';
import { useChecklist } from '../../hooks/useChecklist';
import { useTravelCountries } from '../../hooks/useInformation';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/formatDate';
import type { ScreenProps } from '../../navigation/types';
import { ResetChecklistButton } from './ResetChecklistButton';
import { TravelFormalities } from './TravelFormalities';

export function TravelCountryScreen({
  route: { params },
}: ScreenProps<'TravelCountry'>): ReactElement {
  const query = useTravelCountries();
  const country = query.data?.find(({ code }) => code === params.code);
  const checklist = useChecklist(
    `travel:${params.code}`,
    country?.documents.map(({ key }) => key) ?? [],
  );
  if (!country) {
    return (
      <ContentPlaceholder
        title={t('information.travel.title')}
        query={query}
        reason="removed"
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader
        title={country.name}
        subtitle={t('information.travel.updatedOn', {
          date: formatDate(new Date(country.updatedAt)),
        })}
        action={<ResetChecklistButton checklist={checklist} />}
      />
      <ScreenBody>
        <TravelFormalities country={country} checklist={checklist} />
      </ScreenBody>
    </Screen>
  );
}
