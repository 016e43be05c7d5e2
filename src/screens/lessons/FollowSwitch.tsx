import type { ReactElement } from 'react';
import { ListGroup, SwitchRow } from '../../components/ui';
import { KEPT_EPISODE_COUNT } from '../../domain/lessons/followedSeries';
import { useFollowedSeries } from '../../hooks/useFollowedSeries';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { LessonSeriesDetail } from '../../services/queries/lessonsQueries';

export function FollowSwitch({
  series,
}: {
  series: LessonSeriesDetail;
}): ReactElement {
  const { seriesFollower } = useServices();
  return (
    <ListGroup>
      <SwitchRow
        icon="rss"
        title={t('lessons.follow.title')}
        subtitle={t('lessons.follow.hint', { total: KEPT_EPISODE_COUNT })}
        isOn={series.id in useFollowedSeries()}
        onChange={(isOn) =>
          isOn ? seriesFollower.follow(series) : seriesFollower.unfollow(series)
        }
      />
    </ListGroup>
  );
}
