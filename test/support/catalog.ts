import { randomUUID } from 'node:crypto';

/** Creates up to 1,000 products, and returns their ids. */
export async function createProducts({ manager }, count) {
  const commands = Array.from({ length: count }, (_value, index) => ({
    kind: 'create_product',
    product_id: randomUUID(),
    name: `Fitting ${index}`,
    unit_cost: 1,
    off_catalog: false,
  }));
  await manager.pushCommands(commands.slice(0, 500));
  await manager.pushCommands(commands.slice(500));
  return commands.map((command) => command.product_id);
}
