import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { mapLines, requireLines } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { formatCount } from '../../primitives/text';
import { describeTemplate } from '../../rows/descriptions';
import type { VanTemplate } from '../../rows/templates';
import { moveBin } from '../bins/move-bin';
import { setBins } from '../bins/set-bins';
import { recordSetupEvent } from './setup-progress';
import { requireActiveLocation, requireTemplate } from './template-guards';
import { planTemplate, resolveTemplateLines, type PlannedLine } from './template-plan';

/** Bounds how long one command holds the organization's write lock. */
const MAX_BINS_PER_COMMAND = 500;

export interface ApplyTemplatePayload {
  template_id: string;
  /** The revision that was previewed. */
  revision_id: string;
  location_ids: string[];
  /** Moves a product that is on another shelf to the template's shelf, with its stock. */
  moves_bins: boolean;
}

export function getMaxLocationsPerCommand(template: VanTemplate): number {
  return Math.max(1, Math.floor(MAX_BINS_PER_COMMAND / template.lines.length));
}

function applyLine(
  context: CommandContext,
  location_id: string,
  { line, bin, changesLevels, isOnOtherShelf }: PlannedLine,
  movesBins: boolean,
): void {
  if (bin && isOnOtherShelf && !movesBins) {
    if (changesLevels) setBins.decide({ location_id, lines: [{ ...line, code: bin.code }] }, context);
    return;
  }
  if (bin && isOnOtherShelf) moveBin.decide({ bin_id: bin.id, code: line.code }, context);
  setBins.decide({ location_id, lines: [line] }, context);
}

/** Adds missing bins and sets levels. It removes no bin, and never changes how much a location holds. */
export const applyTemplate: CommandDefinition<ApplyTemplatePayload> = {
  access: 'manager',
  needsConnection: true,

  decide(command, context) {
    const { rows } = context;
    const template = requireTemplate(context, command.template_id);
    if (template.revision_id !== command.revision_id)
      throw new Rejection('conflict', 'This template has been replaced. Check the preview again.');
    const maxLocationCount = getMaxLocationsPerCommand(template);
    requireLines(command.location_ids, 'Choose a location');
    if (command.location_ids.length > maxLocationCount) {
      const limit = formatCount(maxLocationCount, 'location');
      throw new Rejection('invalid', `Apply this template to at most ${limit} at a time`);
    }
    const resolvedLines = resolveTemplateLines(rows, template);
    mapLines(command.location_ids, (locationId) => {
      requireActiveLocation(context, locationId);
      mapLines(planTemplate(rows, resolvedLines, locationId), (plannedLine) =>
        applyLine(context, locationId, plannedLine, command.moves_bins),
      );
    });
    recordSetupEvent(rows, 'template_applied_at', context.receivedAt);
  },

  describe: ({ template_id, location_ids }, rows) =>
    `Apply ${describeTemplate(rows, template_id)} to ${formatCount(location_ids.length, 'location')}`,
};
