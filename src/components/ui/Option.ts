/** One choice of a filter, a segmented control or a picker. */
export interface Option<Value> {
  value: Value;
  label: string;
  /** In a segmented control, what waits behind this option. It is shown as a dot. */
  attention?: string;
}

export interface SelectionProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
