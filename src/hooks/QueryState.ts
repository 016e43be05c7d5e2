/** The part of a TanStack Query result that screens use to show its states. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}
