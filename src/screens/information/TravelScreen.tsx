import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { NoResults } from '../../components/NoResults';
import { QueryView } from '../../components/QueryView';
import {
  EmptyState,
  ListGroupItem,
  ListRow,
  Screen,
  ScreenHeader,
  screenStyles,
  SearchField,
  VirtualList,
} from '../../components/ui';
import { getCountryFields } from '../../domain/search/searchFields';
import { useTravelCountries } from '../../hooks/useInformation';
import { useSearch } from '../../hooks/useSearch';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { CountryCover } from './CountryCover';

export function TravelScreen({
  navigation,
}: ScreenProps<'Travel'>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = useTravelCountries();
  const countries = useSearch(query.data, getCountryFields, searchText);

  return (
    <Screen>
      <ScreenHeader title={t('information.travel.title')} />
      <View style={screenStyles.toolbar}>
        <SearchField
          label={t('information.travel.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <VirtualList
        data={countries}
        scrollResetKey={searchText}
        keyExtractor={({ code }) => code}
        renderItem={({ item, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === countries.length - 1}
          >
            <ListRow
              title={item.name}
              subtitle={item.summary}
              leading={<CountryCover country={item} size={64} />}
              onPress={() =>
                navigation.navigate('TravelCountry', { code: item.code })
              }
            />
          </ListGroupItem>
        )}
        ListEmptyComponent={
          <QueryView query={query}>
            {(allCountries) =>
              allCountries.length > 0 ? (
                <NoResults />
              ) : (
                <EmptyState
                  icon="passport"
                  title={t('information.travel.empty')}
                />
              )
            }
          </QueryView>
        }
      />
    </Screen>
  );
}
