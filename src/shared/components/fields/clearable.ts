/** Only a clearable picker emits null. */
export type ClearableProps<Value> =
  | { isClearable: true; onChange: (value: Value | null) => void }
  | { isClearable?: false; onChange: (value: Value) => void };

export function getClearHandler<Value>(props: ClearableProps<Value>): (() => void) | undefined {
  return props.isClearable ? () => props.onChange(null) : undefined;
}
