export const invocations = {} as const;
