import LessonsIcon from '@mui/icons-material/SchoolOutlined';
import type { RedirectionSideEffect } from 'react-admin';
import { createFormPages } from '../createFormPages';
import type { AdminResource } from '../resource';
import { EpisodeForm } from './EpisodeForm';
import { getSeriesPagePath } from './labels';
import { SeriesForm } from './SeriesForm';
import { SeriesList } from './SeriesList';
import { SeriesPage } from './SeriesPage';

const redirectToSeries: RedirectionSideEffect = (_resource, _id, lesson) =>
  getSeriesPagePath(lesson?.seriesId);

export const lessonSeriesResource: AdminResource = {
  name: 'lesson-series',
  label: 'Cours',
  section: 'publications',
  roles: ['editor'],
  icon: LessonsIcon,
  list: SeriesList,
  show: SeriesPage,
  ...createFormPages({
    createTitle: 'Nouvelle série',
    editTitle: 'Modifier la série',
    form: <SeriesForm />,
    redirect: 'show',
  }),
};

/** Episodes are listed on the page of their series. */
export const lessonsResource: AdminResource = {
  name: 'lessons',
  label: 'Épisodes',
  roles: ['editor'],
  ...createFormPages({
    createTitle: 'Nouvel épisode',
    editTitle: 'Modifier l’épisode',
    form: <EpisodeForm />,
    redirect: redirectToSeries,
  }),
};
