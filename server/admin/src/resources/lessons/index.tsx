import LessonsIcon from '@mui/icons-material/SchoolOutlined';
import type { RedirectionSideEffect } from 'react-admin';
import { ResourceCreate } from '../../components/ResourceCreate';
import { ResourceEdit } from '../../components/ResourceEdit';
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
  create: (
    <ResourceCreate title="Nouvelle série" redirect="show">
      <SeriesForm />
    </ResourceCreate>
  ),
  edit: (
    <ResourceEdit title="Modifier la série" redirect="show">
      <SeriesForm />
    </ResourceEdit>
  ),
};

/** Episodes are listed on the page of their series. */
export const lessonsResource: AdminResource = {
  name: 'lessons',
  label: 'Épisodes',
  roles: ['editor'],
  create: (
    <ResourceCreate title="Nouvel épisode" redirect={redirectToSeries}>
      <EpisodeForm />
    </ResourceCreate>
  ),
  edit: (
    <ResourceEdit title="Modifier l’épisode" redirect={redirectToSeries}>
      <EpisodeForm />
    </ResourceEdit>
  ),
};
