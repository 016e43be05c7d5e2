import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FunctionComponent } from 'react';
import type { Schemas } from '../domain/api/schemas';

/** A parameter that a link carries arrives as a string. */
export type ScreenParams = {
  // First screen of each tab
  Home: undefined;
  Information: undefined;
  Religion: undefined;
  Partners: undefined;
  More: undefined;

  // News
  NewsFeed: undefined;
  NewsDetail: { id: string };

  // Prayer times and calendar
  PrayerTimes: { view?: 'today' | 'month' | 'ramadan' } | undefined;
  MosqueTimes: undefined;
  Qibla: undefined;
  PrayerSettings: undefined;
  PrayerLocation: undefined;
  Calendar: undefined;
  CalendarEvent: { id: string; hijriYear: number };

  // Guide
  Guide: undefined;
  FirstSteps: undefined;
  GuideItem: { id: string };
  GuideSteps: { id: string; stepIndex: number };
  GuideZoom: { imageUrl: string; title: string };

  // Lessons and player
  Lessons: undefined;
  LessonSeries: { id: string };
  LessonEpisode: { seriesId: string; id: string; shouldAutoplay?: boolean };
  Player: undefined;

  // Quran
  Quran: undefined;
  Surah: { surah: string; verse?: string };
  PlanReader: undefined;
  PlanSettings: undefined;
  RecitationDownloads: undefined;

  // Invocations, names, glossary, Arabic and quiz
  Invocations: undefined;
  InvocationSession: { id: string };
  Occasion: { id: string; invocationId?: string };
  DivineNames: undefined;
  DivineName: { number: string };
  Glossary: { searchText: string } | undefined;
  Arabic: undefined;
  ArabicLetter: { position: string };
  VocabularyList: { id: string };
  CardReview: { listId: string };
  Quiz: undefined;
  QuizRound: { themeId: string };
  QuizHistory: undefined;

  // Search
  Search: undefined;

  // Questions
  Questions: { tab?: 'public' | 'mine' } | undefined;
  PublicAnswer: { id: string };
  MyQuestion: { id: string };
  AskQuestion: { rejectedId?: string } | undefined;

  // Account
  SignIn: { step?: 'signIn' | 'signUp' } | undefined;
  Account: undefined;
  ChangeName: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;

  // Death procedures and travel
  DeathProcedures: undefined;
  Travel: undefined;
  TravelCountry: { code: string };

  // Will
  Will: undefined;

  // Partners
  Partner: { id: string };
  PartnerRequestForm: {
    partner: Schemas['PartnerRequest']['partner'];
    /** The outbox item to edit. */
    rejectedId?: string;
  };
  PartnerRequests: undefined;
  PartnerRequest: { id: string };

  // More
  Bookmarks: undefined;
  NotificationPreferences: undefined;
  Downloads: undefined;
  About: undefined;
  Licenses: undefined;
};

export type TabName =
  'HomeTab' | 'InformationTab' | 'ReligionTab' | 'PartnersTab' | 'MoreTab';

export type TabParams = Record<TabName, NavigatorScreenParams<ScreenParams>>;

export type RootParams = ScreenParams & {
  Tabs: NavigatorScreenParams<TabParams>;
};

export type ScreenProps<Name extends keyof ScreenParams> =
  NativeStackScreenProps<RootParams, Name>;

export type RouteDefinition = {
  [Name in keyof ScreenParams]: {
    name: Name;
    /** A function, so that Metro evaluates the screen's module only when it is first shown. */
    getComponent: () => FunctionComponent<ScreenProps<Name>>;
    /** A task that covers the tab bar. Other screens open inside the current tab. */
    presentation?: 'fullScreen' | 'fromBottom';
    /** The path after `oulfa://`, and the tab that the link opens. */
    link?: { path: string; tab: TabName };
  };
}[keyof ScreenParams];

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends RootParams {}
  }
}
