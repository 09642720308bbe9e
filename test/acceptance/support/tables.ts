/** Returns the texts of `locator`'s elements from the top down. Recycled rows are not in display order in the DOM. */
export function readTextsInDisplayOrder(locator) {
  return locator.evaluateAll((elements) =>
    elements
      .toSorted((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
      .map((element) => element.textContent),
  );
}

/** Returns the text of the top row under the header. */
export async function readTopRow(page) {
  return (await readTextsInDisplayOrder(page.getByRole('row')))[1] ?? '';
}
