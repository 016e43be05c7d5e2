import { about } from './about';
import { account } from './account';
import { arabic } from './arabic';
import { bookmarkButton } from './bookmarkButton';
import { bookmarks } from './bookmarks';
import { calendar } from './calendar';
import { common } from './common';
import { downloads } from './downloads';
import { glossary } from './glossary';
import { guide } from './guide';
import { home } from './home';
import { information } from './information';
import { invocations } from './invocations';
import { lessons } from './lessons';
import { more } from './more';
import { names } from './names';
import { news } from './news';
import { notificationChannels } from './notificationChannels';
import { notifications } from './notifications';
import { outbox } from './outbox';
import { packs } from './packs';
import { partners } from './partners';
import { player } from './player';
import { mosque } from './mosque';
import { qibla } from './qibla';
import { prayer } from './prayer';
import { questions } from './questions';
import { quiz } from './quiz';
import { quran } from './quran';
import { readingPlan } from './readingPlan';
import { religion } from './religion';
import { search } from './search';
import { reminders } from './reminders';
import { tabs } from './tabs';
import { will } from './will';

export const fr = {
  about,
  account,
  arabic,
  bookmarkButton,
  bookmarks,
  calendar,
  common,
  downloads,
  glossary,
  guide,
  home,
  information,
  invocations,
  lessons,
  more,
  names,
  news,
  notificationChannels,
  notifications,
  outbox,
  packs,
  partners,
  player,
  mosque,
  prayer,
  qibla,
  questions,
  quiz,
  quran,
  readingPlan,
  religion,
  search,
  reminders,
  tabs,
  will,
} as const;
