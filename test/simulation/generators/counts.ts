import { addDuration } from '@fti/domain/primitives/time';
import { listOwnLateCountQuestions } from '@fti/mobile/data/late-count-answers';

function generateEntries({ picker, random, clock }) {
  const bins = picker.pickLocationBins();
  return {
    location_id: bins[0].location_id,
    lines: bins.map((bin) => ({
      bin_id: bin.id,
      counted: random.pickItem([bin.quantity, random.nextInteger(0, 15), random.nextInteger(5, 15)]),
      system: bin.quantity,
      counted_at: addDuration(clock.getTimestamp(), { seconds: -random.nextInteger(0, 20) }),
    })),
  };
}

/** Confirms the entries of an earlier `submit_count`. */
function buildConfirmation({ id, location_id, lines }) {
  return {
    cycle_count_id: id,
    location_id,
    lines: lines.map(({ bin_id, counted, system, counted_at }) => ({ bin_id, counted, system, counted_at })),
  };
}

export const countGenerators = {
  submit_count: { weight: 2, generatePayload: generateEntries },
  count: {
    weight: 6,
    generatePayload(context) {
      const { picker, random, snapshot } = context;
      const { memberId, role } = snapshot.actor;
      const [submitted] = picker.listRows(
        'cycle_counts',
        (row) => row.member_id === memberId && !row.confirmed_at,
      );
      if (submitted && random.nextBoolean(0.5)) return buildConfirmation(submitted);
      const entries = generateEntries(context);
      const isFirstCount = snapshot.getRow('locations', entries.location_id).last_counted_at === null;
      return { ...entries, is_opening_stock: role === 'manager' && isFirstCount && random.nextBoolean(0.3) };
    },
  },
  answer_count_question: {
    weight: 3,
    generatePayload({ picker, random, snapshot }) {
      const { countLineId, recordedMovements } = picker.pickCandidate(
        listOwnLateCountQuestions(snapshot).flat(),
      );
      return {
        count_line_id: countLineId,
        lines: recordedMovements.map(({ id }) => ({ movement_id: id })),
        was_counted: random.nextBoolean(0.7),
      };
    },
  },
  mark_opening_count: {
    generatePayload({ picker }) {
      const counts = picker.listRows('cycle_counts', (count) => count.confirmed_at !== null);
      const isFirstCount = ({ location_id, confirmed_at }) =>
        !counts.some((other) => other.location_id === location_id && other.confirmed_at < confirmed_at);
      const candidates = counts.filter((count) => isFirstCount(count) && !count.is_opening_stock);
      return { cycle_count_id: picker.pickCandidate(candidates).id };
    },
  },
};
