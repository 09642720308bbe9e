import { compareTimestamps, type Timestamp } from '@fti/domain/primitives/time';
import type { HandoverAnswer } from '@fti/domain/rows/handovers';
import { listDisputes, listHandovers, type Handover } from '@/data/queries/handovers';
import type { Snapshot } from '@/data/replica/snapshot';

/** A handover as its recipient holds it, or as far as its dispute tells. */
export interface HandoverView {
  id: string;
  locationId: string;
  sourceLocationId: string;
  senderId: string;
  handedOverAt: Timestamp;
  /** The missing parts of a dispute, and otherwise all that was handed over. */
  parts: { movement_id: string; product_id: string; qty: number }[];
  answer: HandoverAnswer | undefined;
  /** Set when the member is a recipient. */
  handover: Handover | undefined;
}

function toDisputeView(answer: HandoverAnswer, handover: Handover | undefined): HandoverView {
  return {
    id: answer.id,
    locationId: answer.location_id,
    sourceLocationId: answer.source_location_id,
    senderId: answer.sender_id,
    handedOverAt: answer.handed_over_at,
    parts: answer.missing_lines.map((line) => ({ ...line, qty: line.qty_missing })),
    answer,
    handover,
  };
}

function toHandoverView(handover: Handover): HandoverView {
  const { id, movement, lines, answer } = handover;
  return {
    id,
    locationId: movement.location_id,
    sourceLocationId: movement.paired_location_id,
    senderId: movement.member_id,
    handedOverAt: movement.occurred_at,
    parts: lines,
    answer,
    handover,
  };
}

function getSortRank({ answer }: HandoverView): number {
  if (!answer) return 1;
  return answer.closed_at === null ? 0 : 2;
}

/** Lists the open disputes, then the unanswered handovers, and then the rest, each newest first. */
export function listHandoverViews(snapshot: Snapshot): HandoverView[] {
  const handovers = listHandovers(snapshot);
  const views = [
    ...listDisputes(snapshot).map((answer) =>
      toDisputeView(
        answer,
        handovers.find(({ id }) => id === answer.id),
      ),
    ),
    ...handovers.filter(({ answer }) => !answer?.missing_lines.length).map(toHandoverView),
  ];
  return views.sort(
    (left, right) =>
      getSortRank(left) - getSortRank(right) || compareTimestamps(right.handedOverAt, left.handedOverAt),
  );
}
