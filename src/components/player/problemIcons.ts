export const PROBLEM_ICONS = {
  waiting: 'wifi-sync',
  unavailable: 'cloud-off-outline',
  failed: 'refresh',
} as const;
