import type { IsoDate } from '../time/isoDate';

export const WITNESS_COUNT = 2;

export interface Bequest {
  beneficiary: string;
  /** Hundredths of a percent of the estate. */
  basisPoints: number;
}

export interface Witness {
  name: string;
  date: IsoDate | null;
}

export interface WillContent {
  testatorName: string;
  place: string;
  faithDeclaration: string;
  debts: string;
  bequests: Bequest[];
  burialWishes: string;
  witnesses: Witness[];
}

export type WillStatus = 'draft' | 'locked';

export interface WillWithStatus extends WillContent {
  status: WillStatus;
  /** The day on which it was locked. A draft's is never shown. */
  date: IsoDate | null;
}

export interface Will extends WillWithStatus {
  /** ISO 8601, from the clock of the device that saved it. */
  updatedAt: string;
}

export const WILL_SECTIONS = [
  'testator',
  'faithDeclaration',
  'debts',
  'bequests',
  'burialWishes',
  'witnesses',
] as const;

export type WillSection = (typeof WILL_SECTIONS)[number];
