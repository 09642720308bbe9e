import { getButton } from './actions';

export async function startCount(page, label = /^Count (all|1 bin)/) {
  await getButton(page, 'Count').click();
  await getButton(page, label).click();
}

/** Types `digits` on the keypad and goes to the next bin. */
export async function countBin(page, digits) {
  for (const key of [...digits, 'Next']) await getButton(page, key).click();
}

export async function submitAndConfirm(page) {
  await getButton(page, /^Submit /).click();
  await getButton(page, /^Confirm /).click();
}
