import { startTransition, useCallback, useOptimistic } from 'react';

/** Returns `[selectedValue, select]`. The selection paints first, and what `onChange` re-renders follows. */
export function useOptimisticSelection(value, onChange) {
  const [selectedValue, setSelectedValue] = useOptimistic(value);

  const select = useCallback(
    (nextValue) => {
      startTransition(() => {
        setSelectedValue(nextValue);
        // If this is a promise, the optimistic value lasts until it resolves.
        return onChange(nextValue);
      });
    },
    [onChange, setSelectedValue],
  );

  return [selectedValue, select];
}
