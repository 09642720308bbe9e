import { extractItemCode, normalizeBarcode } from '../codes/barcode';
import { listBarcodes } from '../codes/barcode-lookup';
import type { Product } from '../rows/catalog';
import { compactCode } from './tokenizer';

const SLOTS_PER_BLOCK = 128;
export const MIN_SKU_FRAGMENT_LENGTH = 3;
export const MIN_BARCODE_FRAGMENT_LENGTH = 4;

/** By slot, a product's compact codes, each between spaces. */
export type StoredCodes = Record<'skus' | 'barcodes', string[]>;

interface FragmentOptions {
  limit: number;
  /** Returns the slots that come first if they match, best first. */
  listPrioritySlots: () => number[];
  isActive: (slot: number) => boolean;
}

/** A text for each slot. One substring search of a block's joined texts rules out all of its slots. */
class TextColumn {
  /** A block's entry is undefined after a change, until the next search. */
  private readonly blockTexts: (string | undefined)[] = [];

  constructor(readonly texts: string[]) {}

  setText(slot: number, text: string): void {
    this.texts[slot] = text;
    this.blockTexts[Math.floor(slot / SLOTS_PER_BLOCK)] = undefined;
  }

  /** Returns the slots that contain `substring` and satisfy `isActive`. It stops after the block that reaches `limit`. */
  findSlots(substring: string, limit = Infinity, isActive = (_slot: number) => true): number[] {
    const slots: number[] = [];
    // A search that starts with a space stops at every code, so the bare text is tried first.
    const bareText = substring.trim();
    for (let start = 0; start < this.texts.length && slots.length < limit; start += SLOTS_PER_BLOCK) {
      const end = start + SLOTS_PER_BLOCK;
      const blockText = (this.blockTexts[start / SLOTS_PER_BLOCK] ??= this.texts.slice(start, end).join(''));
      if (!blockText.includes(bareText) || !blockText.includes(substring)) continue;
      for (let slot = start; slot < end; slot++) {
        if (this.texts[slot]?.includes(substring) && isActive(slot)) slots.push(slot);
      }
    }
    return slots;
  }

  /** Returns the slots with a code that equals `fragment`, then those with a priority, then the first others. */
  findBestSlots(fragment: string, { limit, listPrioritySlots, isActive }: FragmentOptions): number[] {
    const firstSlots = this.findSlots(fragment, limit, isActive);
    if (firstSlots.length === 0) return [];
    const bestSlots = this.findSlots(` ${fragment} `, limit, isActive).concat(
      listPrioritySlots().filter((slot) => this.texts[slot]?.includes(fragment) && isActive(slot)),
      firstSlots,
    );
    return Array.from(new Set(bestSlots)).slice(0, limit);
  }
}

/** Finds the slots of products by the whole or a part of a SKU or barcode, ignoring case and dashes. */
export class CodeIndex {
  private readonly skus: TextColumn;
  private readonly barcodes: TextColumn;

  constructor(stored?: StoredCodes) {
    this.skus = new TextColumn(stored?.skus ?? []);
    this.barcodes = new TextColumn(stored?.barcodes ?? []);
  }

  toStored(): StoredCodes {
    return { skus: this.skus.texts, barcodes: this.barcodes.texts };
  }

  putProduct(slot: number, product: Product): void {
    const barcodes = listBarcodes(product).flatMap(({ barcode }) => {
      const key = normalizeBarcode(barcode);
      return key.includes(barcode) ? [key] : [key, barcode];
    });
    this.skus.setText(slot, ` ${compactCode(product.sku)} `);
    this.barcodes.setText(slot, ` ${barcodes.map(compactCode).join(' ')} `);
  }

  /** Returns the slots of the products, archived or not, that may have exactly `code`. */
  findPossibleOwners(code: string): number[] {
    const keys = new Set([extractItemCode(code), normalizeBarcode(code)].map(compactCode));
    keys.delete('');
    return Array.from(keys).flatMap((key) =>
      this.skus.findSlots(` ${key} `).concat(this.barcodes.findSlots(` ${key} `)),
    );
  }

  findFragmentMatches(
    query: string,
    options: FragmentOptions,
  ): Record<'skuSlots' | 'barcodeSlots', number[]> {
    const fragment = compactCode(query);
    const findSlots = (column: TextColumn, minLength: number): number[] =>
      fragment.length < minLength ? [] : column.findBestSlots(fragment, options);
    return {
      skuSlots: findSlots(this.skus, MIN_SKU_FRAGMENT_LENGTH),
      barcodeSlots: findSlots(this.barcodes, MIN_BARCODE_FRAGMENT_LENGTH),
    };
  }
}
