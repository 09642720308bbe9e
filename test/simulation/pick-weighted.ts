/** Picks one of `items` with a probability proportional to its integer weight. */
export function pickWeighted(random, items, getWeight) {
  const totalWeight = items.reduce((total, item) => total + getWeight(item), 0);
  let remainingWeight = random.nextInteger(1, totalWeight);
  for (const item of items) {
    remainingWeight -= getWeight(item);
    if (remainingWeight <= 0) return item;
  }
  throw new Error('pickWeighted needs an item with a positive weight');
}
