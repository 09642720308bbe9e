function isApplicable({ code, resolution }) {
  return code === 'location_unavailable' && (resolution === null || resolution === 'discarded');
}

export const rejectionGenerators = {
  apply_rejection: {
    weight: 6,
    generatePayload: ({ picker }) => ({
      rejected_client_id: picker.pickRow('command_results', isApplicable).id,
    }),
  },
  discard_rejection: {
    generatePayload: ({ picker }) => ({
      rejected_client_id: picker.pickCandidate(picker.listOwnOpenRejections()).id,
    }),
  },
};
