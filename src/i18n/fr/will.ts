export const will = {} as const;
