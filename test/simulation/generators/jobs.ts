export const jobGenerators = {
  save_job: {
    generatePayload: ({ picker, clock }) => ({
      job_number: picker.pickJobNumber(),
      property_id: picker.pickRow('properties').id,
      visits: [
        {
          date: clock.getTimestamp().slice(0, 10),
          member_ids: picker.pickRows('members', () => true).map(({ id }) => id),
        },
      ],
    }),
  },
};
