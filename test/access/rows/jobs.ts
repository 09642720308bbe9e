import { MANAGERS } from '../support/callers';

export const commands = {
  save_job: {
    allowed: MANAGERS,
    build: ({ technician }) => ({
      job_number: 'WO-7',
      property_id: null,
      visits: [{ date: null, member_ids: [technician.id] }],
    }),
  },
};
