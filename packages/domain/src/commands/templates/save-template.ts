import type { CommandDefinition } from '../../decision/definition';
import { requireValid } from '../../decision/guards';
import { compareText, formatCount, isSameName } from '../../primitives/text';
import { describeLocation } from '../../rows/descriptions';
import type { RowReader } from '../../rows/row-store';
import type { TemplateLine } from '../../rows/templates';
import { requireActiveLocation, requireTemplate } from './template-guards';

const MAX_TEMPLATE_LINES = 2000;

export interface SaveTemplatePayload {
  /** The id of an existing template replaces that template. */
  template_id: string;
  name: string;
  location_id: string;
}

export function validateTemplateName(rows: RowReader, templateId: string, name: string): string | undefined {
  if (name.trim() === '') return 'Enter a name for the template';
  const isDuplicate = rows
    .findRows('van_templates', { status: 'active' })
    .some((template) => template.id !== templateId && isSameName(template.name, name));
  return isDuplicate ? 'Another template has that name' : undefined;
}

export function validateTemplateLineCount(lineCount: number): string | undefined {
  if (lineCount === 0) return 'That location has no bins to copy';
  if (lineCount <= MAX_TEMPLATE_LINES) return undefined;
  return `A template holds at most ${formatCount(MAX_TEMPLATE_LINES, 'bin')}`;
}

/** Returns one line per active bin of the location, in shelf order. */
export function buildTemplateLines(rows: RowReader, locationId: string): TemplateLine[] {
  return rows
    .findRows('bins', { location_id: locationId })
    .filter((bin) => !bin.archived)
    .map(({ product_id, code, min_level, max_level }) => ({ product_id, code, min_level, max_level }))
    .sort((left, right) => compareText(left.code, right.code));
}

/** Copies a location's shelves and levels into a new or existing template. */
export const saveTemplate: CommandDefinition<SaveTemplatePayload> = {
  access: 'manager',
  needsConnection: true,

  decide({ template_id, name, location_id }, context) {
    const { rows } = context;
    if (rows.getRow('van_templates', template_id)) requireTemplate(context, template_id);
    requireValid(validateTemplateName(rows, template_id, name));
    requireActiveLocation(context, location_id);
    const lines = buildTemplateLines(rows, location_id);
    requireValid(validateTemplateLineCount(lines.length));
    rows.putRow('van_templates', {
      id: template_id,
      name: name.trim(),
      status: 'active',
      source_location_id: location_id,
      lines,
      revision_id: context.clientId,
      saved_at: context.receivedAt,
    });
  },

  describe: (command, rows) =>
    `Save ${describeLocation(rows, command.location_id)} as the template ${command.name}`,
};
