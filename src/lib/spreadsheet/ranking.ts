/** Returns the item with the highest scores, compared in order. On a tie the first item wins. */
export function findBest<TItem>(
  items: Iterable<TItem>,
  getScores: (item: TItem) => readonly number[],
): TItem | undefined {
  let best: { item: TItem; scores: readonly number[] } | undefined;
  for (const item of items) {
    const scores = getScores(item);
    if (!best || compareScores(scores, best.scores) > 0) best = { item, scores };
  }
  return best?.item;
}

function compareScores(left: readonly number[], right: readonly number[]): number {
  const differences = left.map((score, index) => score - (right[index] ?? 0));
  return differences.find((difference) => difference !== 0) ?? 0;
}

/** Returns whether `items` is not empty and at least half of it satisfies `predicate`. */
export function isTypical<TItem>(
  items: readonly TItem[],
  predicate: (item: TItem) => boolean,
): boolean {
  return items.length > 0 && items.filter(predicate).length * 2 >= items.length;
}
