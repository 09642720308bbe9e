import type { CommandDefinition } from '../../decision/definition';
import { describeTemplate } from '../../rows/descriptions';
import { requireTemplate } from './template-guards';

/** The bins that the template created stay. Its row stays too, so that devices learn of the removal. */
export const removeTemplate: CommandDefinition<{ template_id: string }> = {
  access: 'manager',
  needsConnection: true,

  decide(command, context) {
    const template = requireTemplate(context, command.template_id);
    context.rows.putRow('van_templates', { ...template, status: 'removed', lines: [] });
  },

  describe: (command, rows) => `Remove ${describeTemplate(rows, command.template_id)}`,
};
