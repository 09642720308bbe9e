import { randomUUID } from 'node:crypto';

export function buildKit(product_id, fields = {}) {
  return {
    kind: 'create_kit',
    kit_id: randomUUID(),
    name: 'Water heater install',
    lines: [{ product_id, qty: 2 }],
    ...fields,
  };
}

/** Creates a kit of 2 of a new product as the technician. Returns the command. */
export async function createKit(organization, fields) {
  const command = buildKit(await organization.createProduct(), fields);
  await organization.technician.applyCommand(command);
  return command;
}
