import { getCommandDefinition, needsConnection } from '@fti/domain/commands/registry';
import { hasAccess } from '@fti/domain/decision/guards';
import { pickWeighted } from '../pick-weighted';
import { barcodeGenerators } from './barcodes';
import { billingGenerators } from './billing';
import { binGenerators } from './bins';
import { catalogGenerators } from './catalog';
import { correctionGenerators } from './corrections';
import { countGenerators } from './counts';
import { jobGenerators } from './jobs';
import { kitGenerators } from './kits';
import { locationGenerators } from './locations';
import { orderGenerators } from './orders';
import { purchasingGenerators } from './purchasing';
import { receiptGenerators } from './receipts';
import { rejectionGenerators } from './rejections';
import { requestGenerators } from './requests';
import { returnGenerators } from './returns';
import { reviewGenerators } from './reviews';
import { NoCandidateError, RowPicker } from './row-picker';
import { stockGenerators } from './stock';
import { supplierGenerators } from './suppliers';
import { templateGenerators } from './templates';
import { transferGenerators } from './transfers';

/** Favours the kinds that the run has not applied yet, so that a few runs apply every kind. */
const UNAPPLIED_KIND_WEIGHT = 10;

/** One generator per command kind. docs/simulation.md describes their fields. */
export const GENERATORS = {
  ...barcodeGenerators,
  ...billingGenerators,
  ...binGenerators,
  ...catalogGenerators,
  ...correctionGenerators,
  ...countGenerators,
  ...jobGenerators,
  ...kitGenerators,
  ...locationGenerators,
  ...orderGenerators,
  ...purchasingGenerators,
  ...receiptGenerators,
  ...rejectionGenerators,
  ...requestGenerators,
  ...returnGenerators,
  ...reviewGenerators,
  ...stockGenerators,
  ...supplierGenerators,
  ...templateGenerators,
  ...transferGenerators,
};

/** Returns undefined when the phone shows nothing that a command of `kind` could act on. */
function generatePayload(kind, { random, billingView }, { snapshot, client }) {
  try {
    const picker = new RowPicker(random, snapshot);
    return GENERATORS[kind].generatePayload({
      picker,
      random,
      snapshot,
      billingView,
      clock: client.replica.clock,
    });
  } catch (error) {
    if (error instanceof NoCandidateError) return undefined;
    throw error;
  }
}

/**
 * A bin that the phone has only predicted may never exist, nor one that is newer than a backup. The part's other bins
 * in its location then stand in.
 */
function widenPredictedBin({ backupBinIds }, snapshot, change) {
  const bin = snapshot.getRow('bins', change.bin_id);
  if (!bin) return change;
  const isDurable = backupBinIds ? backupBinIds.has(bin.id) : 'version' in bin;
  if (isDurable) return change;
  return { ...change, bin_id: undefined, location_id: bin.location_id, product_id: bin.product_id };
}

/** Returns a command of one of `allowedKinds` and the stock changes that its user expects, or undefined. */
export function generateCommand(simulation, phone, allowedKinds, isOnline) {
  const { random, auditor } = simulation;
  const getWeight = (kind) =>
    auditor.appliedKinds.has(kind) ? (GENERATORS[kind].weight ?? 1) : UNAPPLIED_KIND_WEIGHT;
  let kinds = allowedKinds.filter((kind) =>
    hasAccess(phone.snapshot.actor, getCommandDefinition(kind).access),
  );
  while (kinds.length > 0) {
    const kind = pickWeighted(random, kinds, getWeight);
    const payload = generatePayload(kind, simulation, phone);
    if (payload && needsConnection({ kind, ...payload }, phone.snapshot) === isOnline) {
      const stockChanges = GENERATORS[kind].listStockChanges?.(payload, phone.snapshot) ?? [];
      return {
        command: { kind, client_id: random.nextId(), not_counted: [], ...payload },
        stockChanges: stockChanges.map((change) => widenPredictedBin(simulation, phone.snapshot, change)),
        needsConnection: isOnline,
      };
    }
    kinds = kinds.filter((other) => other !== kind);
  }
  return undefined;
}
