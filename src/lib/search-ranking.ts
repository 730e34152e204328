export const NO_MATCH = Infinity;

/**
 * At most `maxCount` items, lowest rank first. Equal ranks keep the order of `items`.
 * `getRank` returns a small non-negative integer, or `NO_MATCH` to leave the item out.
 */
export function selectBestRanked<Item>(
  items: readonly Item[],
  getRank: (item: Item) => number,
  maxCount: number,
): Item[] {
  const itemsByRank: Item[][] = [];
  for (const item of items) {
    const rank = getRank(item);
    if (rank !== NO_MATCH) (itemsByRank[rank] ??= []).push(item);
  }
  return itemsByRank.flatMap((rankItems) => rankItems.slice(0, maxCount)).slice(0, maxCount);
}
