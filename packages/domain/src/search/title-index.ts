import { LIMITS } from '../primitives/limits';
import { Postings } from './postings';
import { MAX_QUERY_TERMS, scorePositions, scoreTerms, type TermMatches } from './scoring';
import { tokenizeText } from './tokenizer';

/** How many of the titles with the best term scores also have their positions scored. */
const CANDIDATE_COUNT = 400;
/** A title below this share of the best term score is not a match. */
const MIN_SCORE_SHARE = 0.5;
const SUBJECT_END_PATTERN = / (?:with|for|w\/|-) | \(|, /i;

export interface TitleMatch {
  id: string;
  matchesEveryTerm: boolean;
}

export interface SearchOptions {
  limit: number;
  /** Positive numbers by id. Among titles that match the same terms, a higher priority comes first. */
  priorities?: ReadonlyMap<string, number>;
}

interface Candidate extends TitleMatch {
  termScore: number;
  score: number;
  priority: number;
}

/** A candidate with a priority ranks with the best candidate that has the same term score. */
function sortCandidates(candidates: Candidate[]): Candidate[] {
  const bestScores = new Map<number, number>();
  for (const { termScore, score } of candidates) {
    bestScores.set(termScore, Math.max(score, bestScores.get(termScore) ?? score));
  }
  const getRank = ({ priority, termScore, score }: Candidate): number =>
    priority > 0 ? (bestScores.get(termScore) ?? score) : score;
  return candidates.sort(
    (left, right) =>
      getRank(right) - getRank(left) || right.priority - left.priority || right.score - left.score,
  );
}

/** Returns the lowest term score of a candidate, and how many candidates may have that score. */
function findCutoff({ slots, scoresBySlot }: TermMatches): { score: number; remainingCapacity: number } {
  const bestScore = slots.reduce((best, slot) => Math.max(best, scoresBySlot[slot] ?? 0), 0);
  const countsByScore = new Uint32Array(bestScore + 1);
  for (const slot of slots) {
    const slotScore = scoresBySlot[slot] ?? 0;
    countsByScore[slotScore] = (countsByScore[slotScore] ?? 0) + 1;
  }
  let score = bestScore;
  let remainingCapacity = CANDIDATE_COUNT;
  while (score - 1 > bestScore * MIN_SCORE_SHARE && (countsByScore[score] ?? 0) < remainingCapacity) {
    remainingCapacity -= countsByScore[score] ?? 0;
    score--;
  }
  return { score, remainingCapacity };
}

/** A ranked, typo-tolerant index of titles that is updated one title at a time. */
export class TitleIndex {
  private readonly postings = new Postings();
  private readonly slotsById = new Map<string, number>();

  /** Adds the title, or replaces the one with the same `id`. */
  putTitle(id: string, text: string): void {
    const slot = this.slotsById.get(id) ?? this.postings.titles.length;
    const subjectEnd = text.search(SUBJECT_END_PATTERN);
    const subjectTerms = tokenizeText(subjectEnd < 0 ? text : text.slice(0, subjectEnd));
    const terms = subjectEnd < 0 ? subjectTerms : subjectTerms.concat(tokenizeText(text.slice(subjectEnd)));
    this.removeTitle(id);
    this.slotsById.set(id, slot);
    this.postings.addTitle({ id, slot, terms, subjectLength: subjectTerms.length });
  }

  removeTitle(id: string): void {
    const slot = this.slotsById.get(id);
    if (slot !== undefined) this.postings.removeTitle(slot);
    this.slotsById.delete(id);
  }

  /** Returns the best matches first. A title need not match every term of `query`, not even its sizes. */
  searchTitles(query: string, { limit, priorities = new Map() }: SearchOptions): TitleMatch[] {
    const queryTerms = tokenizeText(query.slice(0, LIMITS.nameLength)).slice(0, MAX_QUERY_TERMS);
    const matches = scoreTerms(this.postings, queryTerms);
    const candidates = this.selectCandidateSlots(matches, priorities).flatMap((slot): Candidate[] => {
      const title = this.postings.titles[slot];
      if (!title) return [];
      const termScore = matches.scoresBySlot[slot] ?? 0;
      const matchesEveryTerm =
        ((matches.masksBySlot[slot] ?? 0) & matches.requiredMask) === matches.requiredMask;
      const score = termScore + scorePositions(title, matches.masksByTerm);
      return [{ id: title.id, matchesEveryTerm, termScore, score, priority: priorities.get(title.id) ?? 0 }];
    });
    return sortCandidates(candidates)
      .slice(0, limit)
      .map(({ id, matchesEveryTerm }) => ({ id, matchesEveryTerm }));
  }

  /** Of the titles tied at the cutoff score, it keeps the first ones and all that have a priority. */
  private selectCandidateSlots(matches: TermMatches, priorities: ReadonlyMap<string, number>): number[] {
    const cutoff = findCutoff(matches);
    const prioritySlots = new Set(Array.from(priorities.keys(), (id) => this.slotsById.get(id)));
    let tiedCount = 0;
    return matches.slots.filter((slot) => {
      const score = matches.scoresBySlot[slot] ?? 0;
      if (score !== cutoff.score) return score > cutoff.score;
      tiedCount++;
      return tiedCount <= cutoff.remainingCapacity || prioritySlots.has(slot);
    });
  }
}
