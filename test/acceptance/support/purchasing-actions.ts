import { expect } from '@playwright/test';
import { getButton, getField, getText } from './actions';

/** Creates a supplier from the sheet that sets the supplier of parts. */
export async function chooseNewSupplier(page, name = 'Northside Pipe') {
  await getButton(page, 'Choose a supplier').click();
  await getButton(page.getByRole('dialog', { name: 'Buy from' }), 'New supplier').click();
  await getField(page, 'Name').fill(name);
  await getField(page, 'Email for orders').fill('orders@supplier.example');
  await getButton(page, 'Save supplier').click();
}

/**
 * As a signed-in manager, approves every proposal and emails every purchase order, then waits until the mails
 * are accepted. Parts without a supplier get a new one.
 */
export async function approveAndSendEveryOrder(page) {
  await page.goto('/orders');
  await getButton(page, /^Approve \d+ proposal/).click();
  await expect(page.getByRole('radio', { name: /^To send/ })).toBeChecked();
  if (await getButton(page, 'Set a supplier').isVisible()) {
    await getButton(page, 'Set a supplier').click();
    await chooseNewSupplier(page);
    await getButton(page, /^Save \d+ part/).click();
  }
  await getButton(page, /^Email \d+ purchase order/).click();
  await getButton(page, 'Send now').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getText(page, 'Nothing is waiting to be ordered')).toBeVisible();
  await expect(getButton(page, /PO-.*(Sending|Not confirmed|Email delayed|Email refused)/)).toHaveCount(0);
}
