import { ablutions } from './ablutions.js';
import { dryAblution } from './dryAblution.js';
import { hadithReminders } from './hadithReminders.js';
import { prayer } from './prayer.js';
import { umrah } from './umrah.js';
import { verseReminders } from './verseReminders.js';

export const reminders = [...verseReminders, ...hadithReminders];

export const illustratedGuides = [ablutions, prayer, dryAblution, umrah];
