/** Leaves out the header row. */
export function getTableRows(page) {
  return page.getByRole('row').filter({ has: page.getByRole('cell') });
}
