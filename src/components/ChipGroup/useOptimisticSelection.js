import { startTransition, useOptimistic } from 'react';

/** Returns `[selectedValue, select]`. The selection paints first, and what `onChange` re-renders follows. */
export function useOptimisticSelection(value, onChange) {
  const [selectedValue, setSelectedValue] = useOptimistic(value);

  function select(nextValue) {
    startTransition(() => {
      setSelectedValue(nextValue);
      onChange(nextValue);
    });
  }

  return [selectedValue, select];
}
