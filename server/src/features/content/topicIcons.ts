import { z } from 'zod';

/** The Material Design Icons that an editor can give to an occasion or a quiz theme. */
export const TOPIC_ICONS = [
  'account-group-outline',
  'airplane',
  'alarm',
  'book-open-page-variant-outline',
  'compass-outline',
  'cube-outline',
  'flower-outline',
  'hand-heart-outline',
  'heart-outline',
  'home-outline',
  'human-male-female-child',
  'medical-bag',
  'moon-waning-crescent',
  'mosque',
  'sign-direction',
  'silverware-fork-knife',
  'star-four-points-outline',
  'water-outline',
  'weather-night',
  'weather-pouring',
  'weather-sunset-down',
  'weather-sunset-up',
] as const;

export const topicIconSchema = z.enum(TOPIC_ICONS).meta({ id: 'TopicIcon' });
