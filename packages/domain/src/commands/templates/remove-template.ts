import type { CommandDefinition } from '../definition';
import { describeTemplate } from '../descriptions';
import { requireManager } from '../guards';
import { requireTemplate } from './template-guards';

/** The bins that the template created stay. Its row stays too, so that devices learn of the removal. */
export const removeTemplate: CommandDefinition<{ template_id: string }> = {
  decide(command, context) {
    requireManager(context);
    const template = requireTemplate(context, command.template_id);
    context.rows.putRow('van_templates', { ...template, status: 'removed', lines: [] });
  },

  describe: (command, rows) => `Remove ${describeTemplate(rows, command.template_id)}`,
};
