import { normalizeJobNumber } from '@fti/domain/jobs/job';
import type { DraftStore } from '@/data/replica/draft-store';
import type { IssueValues } from './issue-values';

// An issue that is started for a job gets a draft of its own, so it neither replaces another nor changes that one's job.

const MAIN_DRAFT_KEY = 'issue';
const JOB_DRAFT_KEY_PREFIX = 'issue.job.';

export interface IssueDraft {
  key: string;
  /** A draft from an earlier version lacks later fields. */
  values: Pick<IssueValues, 'lines'> & Partial<IssueValues>;
}

/** Returns the unconfirmed new issues that have parts. Resends and issues of a count's shortage are not among them. */
export function listIssueDrafts(drafts: DraftStore): IssueDraft[] {
  return [MAIN_DRAFT_KEY, ...drafts.listKeys(JOB_DRAFT_KEY_PREFIX)].flatMap((key) => {
    const values = drafts.getDraft(key)?.values as IssueDraft['values'] | undefined;
    return values && values.lines.length > 0 ? { key, values } : [];
  });
}

/** Returns the key of the draft to continue, or else of a new one. Without a `jobNumber`, any draft is continued. */
export function chooseDraftKey(drafts: DraftStore, jobNumber: string | null): string {
  const issueDrafts = listIssueDrafts(drafts);
  if (jobNumber === null) return issueDrafts[0]?.key ?? MAIN_DRAFT_KEY;
  const jobDraft = issueDrafts.find(({ values }) => normalizeJobNumber(values.jobNumber) === jobNumber);
  if (jobDraft) return jobDraft.key;
  let index = 0;
  while (issueDrafts.some(({ key }) => key === `${JOB_DRAFT_KEY_PREFIX}${index}`)) index++;
  return `${JOB_DRAFT_KEY_PREFIX}${index}`;
}
