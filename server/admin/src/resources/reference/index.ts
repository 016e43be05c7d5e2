import type { AdminResource } from '../resource';
import { arabicLettersResource } from './arabicLetters';
import { divineNamesResource } from './divineNames';
import { glossaryResource } from './glossary';
import { invocationResources } from './invocations';
import { quizResources } from './quiz';
import { vocabularyResources } from './vocabulary';

export const referenceResources: AdminResource[] = [
  ...invocationResources,
  divineNamesResource,
  glossaryResource,
  arabicLettersResource,
  ...vocabularyResources,
  ...quizResources,
];
