const MAX_CACHED_RESULTS = 500;

/** The fields of `Postings` as JSON values. */
export interface StoredPostings {
  titleTexts: string[];
  subjectLengths: number[];
  slotsByTerm: [string, number[]][];
}

/**
 * The inverted index: for each term, the slots of the titles that contain it. A slot is a small integer that is
 * unique among the titles, for indexing arrays.
 */
export class Postings {
  /** By slot, the title's terms, each between spaces. One string loads several times faster than an array. */
  private readonly titleTexts: string[];
  /** By slot, how many leading terms name the part itself, before "with", "for" or a bracket. */
  private readonly subjectLengths: number[];
  private readonly slotsByTerm: Map<string, number[]>;
  /** The `titleTexts` that a search has split. */
  private readonly termsBySlot = new Map<number, string[]>();
  private readonly foundTerms = new Map<string, string[]>();
  private readonly cachedResults = new Map<string, unknown>();

  constructor(stored?: StoredPostings) {
    this.titleTexts = stored?.titleTexts ?? [];
    this.subjectLengths = stored?.subjectLengths ?? [];
    this.slotsByTerm = new Map(stored?.slotsByTerm);
  }

  get slotCount(): number {
    return this.titleTexts.length;
  }

  toStored(): StoredPostings {
    const { titleTexts, subjectLengths } = this;
    return { titleTexts, subjectLengths, slotsByTerm: Array.from(this.slotsByTerm) };
  }

  addTitle(slot: number, terms: string[], subjectLength: number): void {
    this.titleTexts[slot] = ` ${terms.join(' ')} `;
    this.termsBySlot.delete(slot);
    this.subjectLengths[slot] = subjectLength;
    this.cachedResults.clear();
    for (const term of new Set(terms)) {
      const slots = this.slotsByTerm.get(term);
      if (slots) slots.push(slot);
      else {
        this.slotsByTerm.set(term, [slot]);
        this.foundTerms.clear();
      }
    }
  }

  removeTitle(slot: number): void {
    for (const term of new Set(this.getTerms(slot))) {
      const slots = this.slotsByTerm.get(term) ?? [];
      slots.splice(slots.indexOf(slot), 1);
      if (slots.length > 0) continue;
      this.slotsByTerm.delete(term);
      this.foundTerms.clear();
    }
    this.titleTexts[slot] = '';
    this.cachedResults.clear();
    this.termsBySlot.delete(slot);
  }

  getTerms(slot: number): string[] {
    let terms = this.termsBySlot.get(slot);
    if (!terms) {
      const text = this.titleTexts[slot]?.trim();
      terms = text ? text.split(' ') : [];
      this.termsBySlot.set(slot, terms);
    }
    return terms;
  }

  getSubjectLength(slot: number): number {
    return this.subjectLengths[slot] ?? 0;
  }

  getSlots(term: string): readonly number[] {
    return this.slotsByTerm.get(term) ?? [];
  }

  /** Returns the slots of the titles in which `secondTerm` directly follows `firstTerm`. */
  findPhraseSlots(firstTerm: string, secondTerm: string): number[] {
    const firstSlots = this.getSlots(firstTerm);
    const secondSlots = this.getSlots(secondTerm);
    const phrase = ` ${firstTerm} ${secondTerm} `;
    return (firstSlots.length < secondSlots.length ? firstSlots : secondSlots).filter((slot) =>
      this.titleTexts[slot]?.includes(phrase),
    );
  }

  /** Returns the slots of the titles that have all of `terms` and none of `excludedTerms`. */
  findSlotsWithTerms(terms: string[], excludedTerms: string[]): readonly number[] {
    const [rarestTerm = '', ...otherTerms] = terms
      .slice()
      .sort((left, right) => this.getSlots(left).length - this.getSlots(right).length);
    let slots = this.getSlots(rarestTerm);
    for (const term of otherTerms.concat(excludedTerms)) {
      const text = ` ${term} `;
      const isRequired = otherTerms.includes(term);
      slots = slots.filter((slot) => this.titleTexts[slot]?.includes(text) === isRequired);
    }
    return slots;
  }

  /** Keeps the result of `calculate` until a title changes, since a keystroke leaves most of a query as it was. */
  cacheResult<Result>(cacheKey: string, calculate: () => Result): Result {
    if (this.cachedResults.has(cacheKey)) return this.cachedResults.get(cacheKey) as Result;
    if (this.cachedResults.size >= MAX_CACHED_RESULTS) this.cachedResults.clear();
    const result = calculate();
    this.cachedResults.set(cacheKey, result);
    return result;
  }

  /** Returns the terms that satisfy `isMatch`. The result is kept under `cacheKey` until the vocabulary changes. */
  findTerms(cacheKey: string, isMatch: (term: string) => boolean): readonly string[] {
    const terms = this.foundTerms.get(cacheKey) ?? Array.from(this.slotsByTerm.keys()).filter(isMatch);
    this.foundTerms.set(cacheKey, terms);
    return terms;
  }
}
