import { describePacks, roundUpToPacks } from '@fti/domain/orders/packs';
import { buildLineRevision, findStaleLine } from '@fti/domain/orders/stale-lines';
import { calculateValue, formatMoney, formatUnitCost } from '@fti/domain/primitives/money';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import type { Product } from '@fti/domain/rows/catalog';
import type { OrderLine } from '@fti/domain/rows/orders';
import type { Bin } from '@fti/domain/rows/stock';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import type { CommandInput } from '@/data/client';
import { useAction } from '@/data/hooks/use-action';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { LineRequestBadges } from '@/shared/requests/line-request-badges';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { useShowToast } from '@/ui/toast';
import { describeBinLevels } from '../order-text';
import { describeStaleCause } from '../stale-lines';

export interface ProposalPart {
  product: Product;
  /** Undefined for a part that the location has never held. */
  bin: Bin | undefined;
  /** Absent for a part that is being added. */
  line?: OrderLine;
  initialQuantity?: number;
}

interface ProposalLineSheetProps {
  locationId: string;
  /** Given for a line of an external order instead of a proposal. */
  externalOrderId?: string;
  part: ProposalPart;
  onClose: () => void;
}

function describeCost({ unit_cost }: Product, quantity: number, currency: string): string {
  if (unit_cost === 0) return 'No cost in the catalog';
  const total = formatMoney(calculateValue(quantity, unit_cost), currency);
  return `${formatQuantity(quantity)} × ${formatUnitCost(unit_cost, currency)} = ${total}`;
}

export function ProposalLineSheet({
  locationId,
  externalOrderId,
  part,
  onClose,
}: ProposalLineSheetProps): ReactNode {
  const { product, bin, line, initialQuantity = 1 } = part;
  const submitCommand = useSubmitCommand();
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const showToast = useShowToast();
  const [qty, setQty] = useState(line?.qty_ordered ?? initialQuantity);
  const staleLine = line && findStaleLine(snapshot, line);
  const roundedQuantity = roundUpToPacks(snapshot, product, qty);
  const queueChange = useAction(async (command: CommandInput, verb: string) => {
    await submitCommand(command);
    onClose();
    showToast({ message: `${verb} ${product.name}` });
  });

  /** A `qty` of 0 removes the line. */
  function buildCommand(qty: number): CommandInput {
    if (externalOrderId) {
      const change = line
        ? { changed_lines: [{ order_line_id: line.id, qty }] }
        : { added_lines: [{ product_id: product.id, qty }] };
      return { kind: 'edit_external_order', order_id: externalOrderId, ...change };
    }
    if (!line) return { kind: 'add_proposal_line', location_id: locationId, product_id: product.id, qty };
    if (qty === 0) return { kind: 'remove_proposal_line', bin_id: line.bin_id };
    if (staleLine) return { kind: 'revise_order_lines', lines: [buildLineRevision(staleLine, qty)] };
    return { kind: 'edit_proposal_line', bin_id: line.bin_id, qty };
  }

  const footer = (
    <>
      {line && (
        <Button
          label={externalOrderId ? 'Remove from order' : 'Remove from proposal'}
          icon={Trash}
          variant="danger"
          onPress={() => queueChange.run(buildCommand(0), 'Removed')}
        />
      )}
      <Button
        label={`${externalOrderId ? 'Order' : 'Propose'} ${formatQuantity(qty)} ${product.unit}`}
        onPress={() => queueChange.run(buildCommand(qty), line ? 'Changed' : 'Added')}
      />
    </>
  );
  return (
    <Sheet title={product.name} onClose={onClose} footer={footer}>
      <Column align="center" gap="md">
        <Text variant="detail" color="muted" align="center">
          {bin ? describeBinLevels(bin) : 'Not stocked here yet'}
        </Text>
        {staleLine && <Badge label={describeStaleCause(staleLine)} tone="warning" />}
        {line && <LineRequestBadges line={line} />}
        <Stepper label="Quantity to order" value={qty} onChange={setQty} />
        <Text variant="detail" color="muted" align="center">
          {joinDetails(describePacks(snapshot, product, qty), describeCost(product, qty, currency))}
        </Text>
        {roundedQuantity !== qty && (
          <Button
            label={`Round up to ${describePacks(snapshot, product, roundedQuantity)}`}
            variant="secondary"
            shape="compact"
            onPress={() => setQty(roundedQuantity)}
          />
        )}
      </Column>
      <ErrorNotice message={queueChange.error} />
    </Sheet>
  );
}
