function pickTemplate(picker) {
  return picker.pickRow('van_templates', (template) => template.status === 'active');
}

export const templateGenerators = {
  save_template: {
    generatePayload: ({ picker, random }) => ({
      template_id: random.nextId(),
      name: picker.pickName('Template'),
      location_id: picker.pickRow('bins').location_id,
    }),
  },
  apply_template: {
    generatePayload({ picker, random }) {
      const { id, revision_id } = pickTemplate(picker);
      return {
        template_id: id,
        revision_id,
        location_ids: picker.pickRows('locations').map((location) => location.id),
        moves_bins: random.nextBoolean(0.7),
      };
    },
  },
  remove_template: {
    generatePayload: ({ picker }) => ({ template_id: pickTemplate(picker).id }),
  },
  dismiss_setup_checklist: { generatePayload: () => ({}) },
};
