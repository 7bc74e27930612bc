import { useState } from 'react';

interface RoundStep<Item> {
  /** Undefined after the last item. */
  item: Item | undefined;
  index: number;
  advance: () => void;
}

/** Steps through `items`, and calls `onFinish` after the last one. */
export function useRoundStep<Item>(items: Item[], onFinish: () => void): RoundStep<Item> {
  const [index, setIndex] = useState(0);
  return {
    item: items[index],
    index,
    advance() {
      setIndex(index + 1);
      if (index === items.length - 1) onFinish();
    },
  };
}
