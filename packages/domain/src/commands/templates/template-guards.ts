import type { CommandContext } from '../../decision/context';
import { requireLocation } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import type { Location } from '../../rows/locations';
import type { VanTemplate } from '../../rows/templates';

export function requireTemplate({ rows }: CommandContext, templateId: string): VanTemplate {
  const template = rows.getRow('van_templates', templateId);
  if (template?.status !== 'active') throw new Rejection('not_found', 'That template has been removed');
  return template;
}

export function requireActiveLocation(context: CommandContext, locationId: string): Location {
  const location = requireLocation(context, locationId);
  if (location.archived) throw new Rejection('conflict', `${location.name} is archived`);
  return location;
}
