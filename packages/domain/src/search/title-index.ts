import { LIMITS } from '../primitives/limits';
import { Postings, type StoredPostings } from './postings';
import { splitCompound } from './query-expansion';
import { listRangeTerms } from './rating-ranges';
import { MAX_QUERY_TERMS, scorePositions, scoreTerms, type TermMatches } from './scoring';
import { tokenizeQuery, tokenizeText } from './tokenizer';

/** How many of the titles with the best term scores also have their positions scored. */
const CANDIDATE_COUNT = 400;
/** A title below this share of the best term score is not a match. */
const MIN_SCORE_SHARE = 0.5;
/** How many of the best candidates show which kinds of part a query is about. */
const KIND_SAMPLE_SIZE = 50;
const COMMON_KIND_WEIGHT = 20;
const SUBJECT_END_PATTERN = / (?:with|for|w\/|-) | \(|, /i;
/** The term before each nickname in a title's terms. No text has it as a term. */
const NICKNAME_SEPARATOR = '|';

export interface TitleMatch {
  id: string;
  matchesEveryTerm: boolean;
}

export interface SearchOptions {
  limit: number;
  /** Positive numbers by id. Among titles that match the same terms, a higher priority comes first. */
  priorities?: ReadonlyMap<string, number>;
}

export interface StoredTitles {
  /** By slot. */
  ids: string[];
  postings: StoredPostings;
}

interface Candidate extends TitleMatch {
  /** The last term of the subject, which says what kind of part it is. */
  headNoun: string | undefined;
  termScore: number;
  score: number;
  rank: number;
  priority: number;
}

/** Adds a little to the candidates whose kind is common among the best ones, so that an odd match ranks lower. */
function favorCommonKinds(candidates: Candidate[]): void {
  const countsByHeadNoun = new Map<Candidate['headNoun'], number>();
  candidates.sort((left, right) => right.score - left.score);
  for (const { headNoun } of candidates.slice(0, KIND_SAMPLE_SIZE)) {
    countsByHeadNoun.set(headNoun, (countsByHeadNoun.get(headNoun) ?? 0) + 1);
  }
  for (const candidate of candidates) {
    candidate.score += COMMON_KIND_WEIGHT * Math.log(1 + (countsByHeadNoun.get(candidate.headNoun) ?? 0));
    candidate.rank = candidate.score;
  }
}

/** A candidate with a priority ranks with the best candidate that has the same term score. */
function sortCandidates(candidates: Candidate[]): Candidate[] {
  const bestScores = new Map<number, number>();
  for (const { termScore, score } of candidates) {
    bestScores.set(termScore, Math.max(score, bestScores.get(termScore) ?? score));
  }
  for (const candidate of candidates) {
    if (candidate.priority > 0) candidate.rank = bestScores.get(candidate.termScore) ?? candidate.score;
  }
  return candidates.sort(
    (left, right) => right.rank - left.rank || right.priority - left.priority || right.score - left.score,
  );
}

/** Returns the lowest term score of a candidate, and how many candidates may have that score. */
function findCutoff({ slots, scoresBySlot, bestScore }: TermMatches): {
  score: number;
  remainingCapacity: number;
} {
  const countsByScore = new Uint32Array(bestScore + 1);
  for (let index = 0; index < slots.length; index++) {
    const slotScore = scoresBySlot[slots[index] ?? 0] ?? 0;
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

/** A ranked, typo-tolerant index of titles that is updated one title at a time. An id keeps its slot for ever. */
export class TitleIndex {
  private readonly postings: Postings;
  private readonly ids: string[];
  private readonly slotsById = new Map<string, number>();

  constructor(stored?: StoredTitles) {
    this.postings = new Postings(stored?.postings);
    this.ids = stored?.ids ?? [];
    this.ids.forEach((id, slot) => this.slotsById.set(id, slot));
  }

  toStored(): StoredTitles {
    return { ids: this.ids, postings: this.postings.toStored() };
  }

  getSlot(id: string): number | undefined {
    return this.slotsById.get(id);
  }

  /** Adds the title, or replaces the one with the same `id`. Returns its slot. */
  putTitle(id: string, text: string, nicknames: readonly string[] = []): number {
    const slot = this.slotsById.get(id) ?? this.ids.length;
    const subjectEnd = text.search(SUBJECT_END_PATTERN);
    const subjectTerms = tokenizeText(subjectEnd < 0 ? text : text.slice(0, subjectEnd));
    const terms = subjectEnd < 0 ? subjectTerms : subjectTerms.concat(tokenizeText(text.slice(subjectEnd)));
    const subjectLength = subjectTerms.length;
    terms.push(...listRangeTerms(text));
    for (const nickname of nicknames) terms.push(NICKNAME_SEPARATOR, ...tokenizeQuery(nickname));
    this.removeTitle(id);
    this.ids[slot] = id;
    this.slotsById.set(id, slot);
    this.postings.addTitle(slot, terms, subjectLength);
    return slot;
  }

  removeTitle(id: string): void {
    const slot = this.slotsById.get(id);
    if (slot !== undefined) this.postings.removeTitle(slot);
  }

  /** Returns the slots of the ids in `priorities`, the highest priority first. */
  listPrioritySlots(priorities: SearchOptions['priorities'] = new Map()): number[] {
    return Array.from(priorities)
      .sort((left, right) => right[1] - left[1])
      .flatMap(([id]) => this.slotsById.get(id) ?? []);
  }

  /** Returns the best matches first. A title need not match every term of `query`, not even its sizes. */
  searchTitles(query: string, { limit, priorities = new Map() }: SearchOptions): TitleMatch[] {
    const queryTerms = tokenizeQuery(query.slice(0, LIMITS.nameLength))
      .flatMap((term) =>
        this.postings.cacheResult(`compound ${term}`, () => splitCompound(this.postings, term)),
      )
      .slice(0, MAX_QUERY_TERMS);
    const matches = scoreTerms(this.postings, queryTerms);
    const candidates = this.selectCandidateSlots(matches, priorities).map((slot): Candidate => {
      const id = this.ids[slot] ?? '';
      const termScore = matches.scoresBySlot[slot] ?? 0;
      const matchesEveryTerm =
        ((matches.masksBySlot[slot] ?? 0) & matches.requiredMask) === matches.requiredMask;
      const score = termScore + this.scoreBestName(slot, matches);
      const headNoun = this.postings.getTerms(slot)[this.postings.getSubjectLength(slot) - 1];
      return {
        id,
        headNoun,
        matchesEveryTerm,
        termScore,
        score,
        rank: score,
        priority: priorities.get(id) ?? 0,
      };
    });
    favorCommonKinds(candidates);
    return sortCandidates(candidates)
      .slice(0, limit)
      .map(({ id, matchesEveryTerm }) => ({ id, matchesEveryTerm }));
  }

  /** Returns the best position score among the title and its nicknames. All of a nickname is its subject. */
  private scoreBestName(slot: number, { masksByTerm, masksBySlot }: TermMatches): number {
    const terms = this.postings.getTerms(slot);
    const subjectLength = this.postings.getSubjectLength(slot);
    const titleMask = masksBySlot[slot] ?? 0;
    if (!terms.includes(NICKNAME_SEPARATOR))
      return scorePositions(terms, subjectLength, masksByTerm, titleMask);
    const names = terms
      .join(' ')
      .split(NICKNAME_SEPARATOR)
      .map((name) => name.trim().split(' '));
    return Math.max(
      ...names.map((name, index) =>
        scorePositions(name, index === 0 ? subjectLength : name.length, masksByTerm, titleMask),
      ),
    );
  }

  /** Of the titles tied at the cutoff score, it keeps the first ones and all that have a priority. */
  private selectCandidateSlots(matches: TermMatches, priorities: ReadonlyMap<string, number>): number[] {
    const { slots, scoresBySlot } = matches;
    const { score: cutoffScore, remainingCapacity } = findCutoff(matches);
    const candidateSlots: number[] = [];
    let tiedCount = 0;
    for (let index = 0; index < slots.length; index++) {
      const slot = slots[index] ?? 0;
      const score = scoresBySlot[slot] ?? 0;
      if (score < cutoffScore) continue;
      if (score > cutoffScore || ++tiedCount <= remainingCapacity || priorities.has(this.ids[slot] ?? ''))
        candidateSlots.push(slot);
    }
    return candidateSlots;
  }
}
