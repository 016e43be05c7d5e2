import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DownloadButton } from '../../components/DownloadButton';
import { ScreenHeader } from '../../components/ui';
import type { DownloadRequest } from '../../domain/downloads/download';
import type { LessonSeriesDetail } from '../../services/queries/lessonsQueries';
import { playerGradients } from '../../theme';

interface SeriesTopBarProps {
  series: LessonSeriesDetail;
  requests: DownloadRequest[];
  /** Once the list scrolls under it, the bar takes a colour and the series' title. */
  isOpaque: boolean;
}

export function SeriesTopBar({
  series,
  requests,
  isOpaque,
}: SeriesTopBarProps): ReactElement {
  const paddingTop = useSafeAreaInsets().top;
  const [backgroundColor] = playerGradients[series.tint];
  return (
    <View style={[styles.bar, { paddingTop }, isOpaque && { backgroundColor }]}>
      <ScreenHeader
        variant="onDark"
        title={isOpaque ? series.title : undefined}
        action={
          <DownloadButton
            requests={requests}
            title={series.title}
            variant="onDark"
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1 },
});
