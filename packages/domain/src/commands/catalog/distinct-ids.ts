export interface DistinctFromField {
  /** An id to add to the row's `distinct_from_ids`. */
  distinct_from_id?: string;
}

export function addDistinctId(ids: string[], { distinct_from_id }: DistinctFromField): string[] {
  return distinct_from_id === undefined || ids.includes(distinct_from_id) ? ids : [...ids, distinct_from_id];
}
