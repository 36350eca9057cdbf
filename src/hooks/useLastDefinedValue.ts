import { useState } from 'react';

/** Keeps returning the latest value after its source is gone, such as during a screen's exit. */
export function useLastDefinedValue<Value extends object>(
  value: Value | undefined,
): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
