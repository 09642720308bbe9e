export interface IndexedTitle {
  id: string;
  /** A small integer that is unique among the titles, for indexing typed arrays. */
  slot: number;
  terms: string[];
  /** How many leading terms name the part itself, before "with", "for" or a bracket. */
  subjectLength: number;
}

/** The inverted index: for each term, the slots of the titles that contain it. */
export class Postings {
  readonly titles: (IndexedTitle | undefined)[] = [];
  private readonly slotsByTerm = new Map<string, number[]>();
  private readonly termsByInitial = new Map<string, Set<string>>();

  addTitle(title: IndexedTitle): void {
    this.titles[title.slot] = title;
    for (const term of new Set(title.terms)) {
      const slots = this.slotsByTerm.get(term);
      if (slots) slots.push(title.slot);
      else this.addTerm(term, title.slot);
    }
  }

  removeTitle(slot: number): void {
    for (const term of new Set(this.titles[slot]?.terms)) {
      const slots = this.slotsByTerm.get(term) ?? [];
      slots.splice(slots.indexOf(slot), 1);
      if (slots.length === 0) this.removeTerm(term);
    }
    this.titles[slot] = undefined;
  }

  getSlots(term: string): readonly number[] {
    return this.slotsByTerm.get(term) ?? [];
  }

  /** Returns the slots of the titles in which `secondTerm` directly follows `firstTerm`. */
  findPhraseSlots(firstTerm: string, secondTerm: string): number[] {
    const firstSlots = this.getSlots(firstTerm);
    const secondSlots = this.getSlots(secondTerm);
    return (firstSlots.length < secondSlots.length ? firstSlots : secondSlots).filter((slot) =>
      this.titles[slot]?.terms.some(
        (term, index, terms) => term === firstTerm && terms[index + 1] === secondTerm,
      ),
    );
  }

  listTerms(): Iterable<string> {
    return this.slotsByTerm.keys();
  }

  listTermsByInitial(initial: string): Iterable<string> {
    return this.termsByInitial.get(initial) ?? [];
  }

  private addTerm(term: string, slot: number): void {
    const initial = term.charAt(0);
    this.slotsByTerm.set(term, [slot]);
    this.termsByInitial.set(initial, (this.termsByInitial.get(initial) ?? new Set<string>()).add(term));
  }

  private removeTerm(term: string): void {
    this.slotsByTerm.delete(term);
    this.termsByInitial.get(term.charAt(0))?.delete(term);
  }
}
