import { useState } from 'react';

/** Returns the previous list for as long as `list` is equal to it item by item. */
export function useStableList<Item>(
  list: readonly Item[],
  areEqual: (left: Item, right: Item) => boolean,
): readonly Item[] {
  const [stableList, setStableList] = useState(list);
  const isUnchanged =
    list === stableList ||
    (list.length === stableList.length &&
      list.every((item, index) => {
        const stableItem = stableList[index];
        return stableItem !== undefined && areEqual(item, stableItem);
      }));

  if (!isUnchanged) {
    setStableList(list);
  }
  return isUnchanged ? stableList : list;
}
