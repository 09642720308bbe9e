/** Sends the keys with a scanner's timestamps, so that a busy machine cannot make them look typed. */
export async function triggerScanner(page, code) {
  const session = await page.context().newCDPSession(page);
  const timestamp = Date.now() / 1000;
  for (const text of `${code}\r`) {
    const key = text === '\r' ? 'Enter' : text;
    await session.send('Input.dispatchKeyEvent', { type: 'keyDown', key, text, timestamp });
    await session.send('Input.dispatchKeyEvent', { type: 'keyUp', key, timestamp });
  }
}
