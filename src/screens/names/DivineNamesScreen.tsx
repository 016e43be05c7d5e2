import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PlayButton } from '../../components/player/PlayButton';
import { ContentPlaceholder } from '../../components/reference/ContentPlaceholder';
import {
  Screen,
  ScreenHeader,
  screenStyles,
  SearchField,
} from '../../components/ui';
import { useDivineNames } from '../../hooks/useDivineNames';
import { usePlayback } from '../../hooks/usePlayer';
import { t } from '../../i18n';
import { isActiveStatus } from '../../store/playerStores';
import { createNameTracks } from './createNameTracks';
import { NameGrid } from './NameGrid';

export function DivineNamesScreen(): ReactElement {
  const query = useDivineNames();
  const names = query.data;
  const [searchText, setSearchText] = useState('');
  const tracks = useMemo(() => createNameTracks(names ?? []), [names]);
  const playingId = usePlayback(({ track, status }) =>
    track?.kind === 'name' && isActiveStatus(status) ? track.id : null,
  );
  const title = t('names.title');
  if (!names?.length) {
    return <ContentPlaceholder title={title} query={query} reason="empty" />;
  }

  // The button pauses the name being played, and otherwise starts from the first.
  const buttonTrack = tracks.find(({ id }) => id === playingId) ?? tracks[0];
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={t('names.subtitle')} />
      <View style={screenStyles.toolbar}>
        <SearchField
          label={t('names.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        {buttonTrack && (
          <PlayButton
            track={buttonTrack}
            getQueue={() => tracks}
            label={t('names.playAll')}
          />
        )}
      </View>
      <NameGrid names={names} searchText={searchText} playingId={playingId} />
    </Screen>
  );
}
