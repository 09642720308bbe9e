/** Opens the filter chip `chipLabel`, and picks `optionName` in its sheet. */
export async function chooseFilter(page, chipLabel, optionName) {
  const chipName = new RegExp(`^${chipLabel}(:|$)`);
  await page.getByRole('group', { name: 'Filters' }).getByRole('button', { name: chipName }).click();
  await page.getByRole('dialog').getByRole('button', { name: optionName }).click();
}
