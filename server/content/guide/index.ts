import { ablutionBreakers } from './ablutionBreakers.js';
import { ablutions } from './ablutions.js';
import { dryAblution } from './dryAblution.js';
import { eidPrayer } from './eidPrayer.js';
import { faith } from './faith.js';
import { fasting } from './fasting.js';
import { forgottenPart } from './forgottenPart.js';
import { fridayPrayer } from './fridayPrayer.js';
import { funeralPrayer } from './funeralPrayer.js';
import { ghusl } from './ghusl.js';
import { hadithReminders } from './hadithReminders.js';
import { prayer } from './prayer.js';
import { prayerUnits } from './prayerUnits.js';
import { travelPrayer } from './travelPrayer.js';
import { umrah } from './umrah.js';
import { verseReminders } from './verseReminders.js';
import { zakatAlFitr } from './zakatAlFitr.js';

export const reminders = [...verseReminders, ...hadithReminders];

export const illustratedGuides = [
  faith,
  ablutions,
  ablutionBreakers,
  ghusl,
  prayer,
  prayerUnits,
  forgottenPart,
  fasting,
  zakatAlFitr,
  dryAblution,
  travelPrayer,
  fridayPrayer,
  eidPrayer,
  funeralPrayer,
  umrah,
];
