const isAdjustment = ({ type, synced }) => synced && (type === 'adjust' || type === 'count_adjust');

export const reviewGenerators = {
  review_movement: {
    generatePayload: ({ picker }) => ({
      movement_id: picker.pickRow('movements', isAdjustment).id,
      note: 'Asked about it',
    }),
  },
};
