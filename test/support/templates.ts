import { randomUUID } from 'node:crypto';
import { LIMITS } from '@fti/domain/primitives/limits';

export function buildSaveTemplate(location_id, fields = {}) {
  return { kind: 'save_template', template_id: randomUUID(), name: 'Plumbing van', location_id, ...fields };
}

/** Saves Van 1, or `fields.location_id`, as a template and returns its row. */
export async function saveTemplate(organization, fields) {
  const command = buildSaveTemplate(organization.vanId, fields);
  await organization.manager.applyCommand(command);
  return organization.getRow('van_templates', command.template_id);
}

export function buildApplyTemplate({ id, revision_id }, location_ids, fields = {}) {
  return { kind: 'apply_template', template_id: id, revision_id, location_ids, moves_bins: false, ...fields };
}

/** Creates `binCount` products, each with an empty bin in the location, ten to a shelf. */
export async function createEmptyBins(organization, location_id, binCount) {
  const lines = Array.from({ length: binCount }, (_, index) => ({
    product_id: randomUUID(),
    code: `S${Math.floor(index / 10) + 1}`,
    min_level: 2,
    max_level: 6,
  }));
  const productCommands = lines.map(({ product_id }, index) => ({
    kind: 'create_product',
    product_id,
    sku: `FIT-${index}`,
    name: `Brass compression fitting, size ${index}`,
    unit_cost: 1,
    off_catalog: false,
  }));
  for (let index = 0; index < binCount; index += LIMITS.commandsPerPush)
    await organization.manager.pushCommands(productCommands.slice(index, index + LIMITS.commandsPerPush));
  await organization.manager.applyCommand({ kind: 'set_bins', location_id, lines });
}
