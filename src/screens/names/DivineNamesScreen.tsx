import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ContentPlaceholder } from '../../components/ContentPlaceholder';
import {
  Screen,
  ScreenHeader,
  screenStyles,
  SearchField,
} from '../../components/ui';
import { isActiveStatus } from '../../domain/player/playbackStatus';
import { getDivineNameFields } from '../../domain/search/searchFields';
import { useDivineNames } from '../../hooks/useDivineNames';
import { usePlayback } from '../../hooks/usePlayer';
import { useSearch } from '../../hooks/useSearch';
import { t } from '../../i18n';
import { NameGrid } from './NameGrid';
import { PlayAllButton } from './PlayAllButton';

export function DivineNamesScreen(): ReactElement {
  const query = useDivineNames();
  const names = query.data;
  const [searchText, setSearchText] = useState('');
  const playingId = usePlayback(({ track, status }) =>
    track?.kind === 'name' && isActiveStatus(status) ? track.id : null,
  );
  const foundNames = useSearch(names, getDivineNameFields, searchText);
  const title = t('names.title');
  if (!names?.length) {
    return <ContentPlaceholder title={title} query={query} reason="empty" />;
  }

  return (
    <Screen>
      <ScreenHeader title={title} subtitle={t('names.subtitle')} />
      <View style={screenStyles.toolbar}>
        <SearchField
          label={t('names.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <PlayAllButton names={names} />
      </View>
      <NameGrid
        names={foundNames}
        searchText={searchText}
        playingId={playingId}
      />
    </Screen>
  );
}
