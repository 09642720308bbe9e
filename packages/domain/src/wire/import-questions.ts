// What a preview asks about single rows. Each question is identified by its `row`.

export const SHELF_ANSWERS = ['moved', 'second_shelf', 'skip'] as const;
export type ShelfAnswer = (typeof SHELF_ANSWERS)[number];

/** The row puts a part on a shelf, in a location that already holds the part on another. */
export interface ShelfQuestion {
  row: number;
  title: string;
  location_name: string;
  unit: string;
  code: string;
  quantity: number | null;
  held_bins: { code: string; quantity: number }[];
  /** The shelf that "moved" would empty. Null when that answer does not apply, as when the file lists every shelf. */
  moved_from_code: string | null;
  answer: ShelfAnswer | null;
}

export const UNIT_FACTOR_RANGE = { min: 0.000_001, max: 1_000_000 };

/** The row gives a part in another unit than it is counted in. The answer also applies to its later rows in that unit. */
export interface UnitQuestion {
  row: number;
  title: string;
  file_unit: string;
  /** 0 when the row has no cost. */
  file_cost: number;
  unit: string;
  catalog_cost: number;
  /** How many of `unit` make one `file_unit`. */
  answer: number | null;
}

/** `changed` takes the last cost that differs from the catalog's. */
export const COST_RULES = ['first', 'last', 'changed'] as const;
export type CostRule = (typeof COST_RULES)[number];

/** A part's rows have different costs, and no date says which is the latest. */
export interface CostQuestion {
  row: number;
  title: string;
  /** Null for a new part. */
  catalog_cost: number | null;
  choices: { row: number; unit_cost: number; unit: string | null }[];
  /** The row whose cost is used. */
  answer: number | null;
}

export interface QuestionList<Question> {
  /** The first of the questions. */
  questions: Question[];
  total_count: number;
  /** How many have no answer. */
  open_count: number;
}

export interface RowQuestions {
  shelves: QuestionList<ShelfQuestion>;
  units: QuestionList<UnitQuestion>;
  costs: QuestionList<CostQuestion>;
}

/** The records are keyed by a question's `row`, and take precedence over the answer for all rows. */
export interface RowAnswers {
  shelf_rule?: ShelfAnswer;
  shelf_answers?: Record<number, ShelfAnswer>;
  unit_answers?: Record<number, number>;
  cost_rule?: CostRule;
  cost_answers?: Record<number, number>;
}
