import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContentPlaceholder } from '../../components/reference/ContentPlaceholder';
import {
  Screen,
  ScreenHeader,
  screenStyles,
  SearchField,
} from '../../components/ui';
import { useOccasions } from '../../hooks/useInvocations';
import { InvocationResults } from './InvocationResults';
import { OccasionGroups } from './OccasionGroups';

export function InvocationsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useOccasions();
  const [searchText, setSearchText] = useState('');
  const title = t('invocations.title');
  if (!query.data?.length) {
    return <ContentPlaceholder title={title} query={query} reason="empty" />;
  }
  return (
    <Screen>
      <ScreenHeader title={title} />
      <View style={screenStyles.toolbar}>
        <SearchField
          label={t('invocations.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {searchText.trim() === '' ? (
        <OccasionGroups occasions={query.data} />
      ) : (
        <InvocationResults occasions={query.data} searchText={searchText} />
      )}
    </Screen>
  );
}
