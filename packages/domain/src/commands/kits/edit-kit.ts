import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import {
  mapLines,
  NO_LINES_MESSAGE,
  requireDistinctLines,
  requireProduct,
  requireQuantity,
  requireValid,
} from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { LIMITS } from '../../primitives/limits';
import { collapseSpaces, formatCount } from '../../primitives/text';
import type { Kit, KitLine } from '../../rows/kits';

export interface KitPayload {
  kit_id: string;
  name: string;
  lines: KitLine[];
}

/** Returns the message for the user, or undefined when the kit can be saved. */
export function validateKit({ name, lines }: Pick<Kit, 'name' | 'lines'>): string | undefined {
  if (name.trim() === '') return 'Enter a name for the kit';
  if (lines.length === 0) return NO_LINES_MESSAGE;
  if (lines.length <= LIMITS.linesPerKit) return undefined;
  return `A kit holds at most ${formatCount(LIMITS.linesPerKit, 'part')}`;
}

function requireKitFields(context: CommandContext, { name, lines }: KitPayload): Pick<Kit, 'name' | 'lines'> {
  requireValid(validateKit({ name, lines }));
  requireDistinctLines(lines, 'product_id', 'A part is listed twice');
  mapLines(lines, ({ product_id, qty }) => {
    requireQuantity(qty, 'positive');
    requireProduct(context, product_id);
  });
  return { name: collapseSpaces(name), lines };
}

function requireKit({ rows }: CommandContext, kitId: string): Kit {
  const kit = rows.getRow('kits', kitId);
  if (!kit || kit.is_removed) throw new Rejection('not_found', 'That kit has been removed');
  return kit;
}

/** It accepts a name that another kit has, because two devices may choose one while offline. */
export const createKit: CommandDefinition<KitPayload> = {
  access: 'member',
  needsConnection: false,

  decide(command, context) {
    const { rows, actor } = context;
    const fields = requireKitFields(context, command);
    if (rows.getRow('kits', command.kit_id)) throw new Rejection('conflict', 'That kit already exists');
    rows.putRow('kits', { id: command.kit_id, ...fields, member_id: actor.memberId, is_removed: false });
  },

  describe: ({ name }) => `Save the kit ${name}`,
};

export const updateKit: CommandDefinition<KitPayload> = {
  access: 'manager',
  needsConnection: true,

  decide(command, context) {
    const fields = requireKitFields(context, command);
    context.rows.putRow('kits', { ...requireKit(context, command.kit_id), ...fields });
  },

  describe: ({ name }) => `Change the kit ${name}`,
};

export const removeKit: CommandDefinition<{ kit_id: string }> = {
  access: 'manager',
  needsConnection: true,

  decide({ kit_id }, context) {
    context.rows.putRow('kits', { ...requireKit(context, kit_id), lines: [], is_removed: true });
  },

  describe: ({ kit_id }, rows) => `Remove the kit ${rows.getRow('kits', kit_id)?.name ?? ''}`.trim(),
};
