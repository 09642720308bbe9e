import { expect } from '@playwright/test';

const INSETS = { top: 47, bottom: 34 };
const DEFAULT_FONT_SIZE_PX = 16;

export const SMALL_PHONE = { width: 320, height: 568, keyboardHeight: 253 };
export const USUAL_PHONE = { width: 390, height: 844, keyboardHeight: 336 };

/** A browser window with a phone's safe areas, text size and on-screen keyboard. */
export class PhoneWindow {
  static async create(page, phone, textScale) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: INSETS });
    await session.send('Page.enable');
    await session.send('Page.setFontSizes', { fontSizes: { standard: DEFAULT_FONT_SIZE_PX * textScale } });
    const phoneWindow = new PhoneWindow(page);
    await phoneWindow.setPhone(phone);
    return phoneWindow;
  }

  constructor(page) {
    this.page = page;
  }

  async setPhone(phone) {
    this.phone = phone;
    await this.closeKeyboard();
  }

  /** As on Android, the keyboard shortens the window. It covers the bottom inset. */
  async openKeyboard(field) {
    await field.focus();
    this.visibleBottom = this.phone.height - this.phone.keyboardHeight;
    await this.resizeWindow(this.visibleBottom);
  }

  async closeKeyboard() {
    this.visibleBottom = this.phone.height - INSETS.bottom;
    await this.resizeWindow(this.phone.height);
  }

  async resizeWindow(height) {
    await this.page.setViewportSize({ width: this.phone.width, height });
    await this.page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
  }

  /** Expects all of `locator` to be in the safe area and above the keyboard, without scrolling. */
  async expectWhollyVisible(locator) {
    // Text that is scaled has fractional heights, and scroll offsets are whole pixels.
    await expect(locator).toBeInViewport({ ratio: 0.98 });
    const { y, height } = await locator.boundingBox();
    expect(y, `top of ${locator}`).toBeGreaterThanOrEqual(INSETS.top);
    expect(y + height, `bottom of ${locator}`).toBeLessThanOrEqual(this.visibleBottom);
  }
}

/** Returns the texts in `scope` that cross a border, lose a line inside a button, or break inside a short word. */
export function listClippedTexts(scope) {
  return scope.evaluate((root) => {
    function isCutOff(element) {
      const box = element.getBoundingClientRect();
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        const { overflowX, borderRightWidth } = getComputedStyle(parent);
        if (overflowX === 'auto') return false;
        const { left, right } = parent.getBoundingClientRect();
        const isBounded = overflowX === 'hidden' || borderRightWidth !== '0px';
        if (isBounded && right > left && (box.left < left - 1 || box.right > right + 1)) return true;
      }
      return box.right > innerWidth + 1;
    }

    function isTruncatedLabel(element) {
      return element.closest('[role="button"]') !== null && element.scrollHeight > element.clientHeight * 1.2;
    }

    function hasBrokenWord(textNode) {
      return Array.from(textNode.data.matchAll(/\b[a-z]{2,10}\b/gi)).some(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);
        return new Set(Array.from(range.getClientRects(), ({ top }) => top)).size > 1;
      });
    }

    return Array.from(root.querySelectorAll('[dir="auto"]:not([aria-hidden="true"] *)'))
      .filter((element) => element.firstChild instanceof Text && element.checkVisibility())
      .filter(
        (element) => isCutOff(element) || isTruncatedLabel(element) || hasBrokenWord(element.firstChild),
      )
      .map((element) => element.textContent);
  });
}
