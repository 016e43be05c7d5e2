import { EpisodeScreen } from '../../screens/lessons/EpisodeScreen';
import { LessonsScreen } from '../../screens/lessons/LessonsScreen';
import { SeriesScreen } from '../../screens/lessons/SeriesScreen';
import { PlayerScreen } from '../../screens/player/PlayerScreen';
import type { RouteDefinition } from '../types';

export const lessonsRoutes: RouteDefinition[] = [
  {
    name: 'Lessons',
    getComponent: () => LessonsScreen,
    link: { path: 'lessons', tab: 'ReligionTab' },
  },
  {
    name: 'LessonSeries',
    getComponent: () => SeriesScreen,
    link: { path: 'lessons/:id', tab: 'ReligionTab' },
  },
  {
    name: 'LessonEpisode',
    getComponent: () => EpisodeScreen,
    link: { path: 'lessons/:seriesId/:id', tab: 'ReligionTab' },
  },
  {
    name: 'Player',
    getComponent: () => PlayerScreen,
    presentation: 'fromBottom',
  },
];
