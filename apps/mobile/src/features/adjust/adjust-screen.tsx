import { findProductBins } from '@fti/domain/ledger/bins';
import { parseDecimal } from '@fti/domain/primitives/quantity';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import { convertQuantity } from '@fti/domain/rows/unit-conversion';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useRejectedCommand } from '@/data/hooks/use-rejected-command';
import { MissingScreen } from '@/ui/missing-screen';
import { AdjustForm } from './adjust-form';
import { createAdjustValues } from './adjust-values';

/** The target is `bin`, `location` with `product`, or the bin of the rejected command `replaces`. */
type AdjustParams = Partial<Record<'bin' | 'location' | 'product' | 'replaces' | 'found', string>>;

export function AdjustScreen(): ReactNode {
  const snapshot = useSnapshot();
  const params = useLocalSearchParams<AdjustParams>();
  const rejected = useRejectedCommand('adjust', params.replaces);
  const locationId = rejected?.location_id ?? params.location ?? '';
  const productId = rejected?.product_id ?? params.product ?? '';
  const bin =
    getCurrentRow(snapshot, 'bins', rejected?.bin_id ?? params.bin ?? '') ??
    findProductBins(snapshot, locationId, productId)[0];
  const location = snapshot.getRow('locations', bin?.location_id ?? locationId);
  const product = snapshot.getRow('products', bin?.product_id ?? productId);
  if (!location || !product) return <MissingScreen subject="bin" />;
  // The part's unit may have changed since the rejected adjustment was entered.
  const enteredProductId = snapshot.getRow('bins', rejected?.bin_id ?? '')?.product_id ?? product.id;
  const convertedRejection = rejected && {
    ...rejected,
    qty_delta: convertQuantity(snapshot, rejected.qty_delta, enteredProductId, product.id),
  };
  return (
    <AdjustForm
      location={location}
      product={product}
      bin={bin}
      createInitialValues={(savedValues) =>
        createAdjustValues(savedValues, convertedRejection, parseDecimal(params.found ?? ''))
      }
      rejected={rejected}
    />
  );
}
