import { DEFAULT_SHELF_CODE } from '@fti/domain/codes/shelf-code';
import type { Command } from '@fti/domain/commands/registry';
import { deriveNewBinId } from '@fti/domain/ledger/bins';
import { deriveId } from '@fti/domain/primitives/ids';
import { LIMITS } from '@fti/domain/primitives/limits';
import { addQuantities, formatQuantity } from '@fti/domain/primitives/quantity';
import { capitalizeText } from '@fti/domain/primitives/text';
import type { Product } from '@fti/domain/rows/catalog';
import type { Location } from '@fti/domain/rows/locations';
import type { Bin } from '@fti/domain/rows/stock';
import { SCORE_WINDOW_DAYS } from '@fti/domain/score/window';
import { router } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import type { CommandInput } from '@/data/client';
import { useSnapshot } from '@/data/hooks/use-client';
import { useDraftForm } from '@/data/hooks/use-draft-form';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { calculateMaxTake } from '@/shared/stock/allocate-quantity';
import { ClearFormButton } from '@/shared/stock/clear-form-button';
import { addBackdatedTime } from '@/shared/stock/stock-descriptions';
import { ShelfTag } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Choice, type ChoiceOption } from '@/ui/choice';
import { HiddenWhileTyping } from '@/ui/hidden-while-typing';
import { ListRow } from '@/ui/list-row';
import { navigateBack } from '@/ui/navigation';
import { ErrorNotice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { Stepper } from '@/ui/stepper';
import { TextField } from '@/ui/text-field';
import { useShowToast } from '@/ui/toast';
import {
  BLANK_ADJUST_VALUES,
  getQuantityDelta,
  isBlankAdjustment,
  REASONS_BY_DIRECTION,
  summarizeAdjustment,
  validateAdjustment,
  type AdjustValues,
  type Direction,
} from './adjust-values';

const DIRECTION_OPTIONS: ChoiceOption<Direction>[] = [
  { value: 'remove', label: 'Remove' },
  { value: 'add', label: 'Add' },
];

interface AdjustFormProps {
  location: Location;
  product: Product;
  /** Undefined when the part is found in a location that has no bin for it. */
  bin: Bin | undefined;
  createInitialValues: (savedValues: AdjustValues | undefined) => AdjustValues;
  /** The rejected adjustment that this one replaces. */
  rejected: Command | undefined;
}

export function AdjustForm({
  location,
  product,
  bin,
  createInitialValues,
  rejected,
}: AdjustFormProps): ReactNode {
  const submitCommand = useSubmitCommand();
  const snapshot = useSnapshot();
  const showToast = useShowToast();
  const code = bin?.code ?? DEFAULT_SHELF_CODE;
  const binId =
    bin?.id ?? deriveNewBinId(snapshot, { location_id: location.id, product_id: product.id, code });
  const { values, setValue, resetValues, draft, submit } = useDraftForm({
    draftKey: `adjust.${rejected?.client_id ?? binId}`,
    createInitialValues,
    validate: (submittedValues) => validateAdjustment(submittedValues, availableQuantity),
    onSubmit: queueAdjustment,
  });
  const qtyDelta = getQuantityDelta(values);
  const onHand = bin?.quantity ?? 0;
  const backdatedTo = rejected?.occurred_at ?? null;
  const availableQuantity: number = bin ? calculateMaxTake(snapshot, bin, backdatedTo) : 0;

  async function queueAdjustment({ reason, note }: AdjustValues): Promise<void> {
    const addBin: CommandInput = {
      kind: 'add_bin',
      client_id: deriveId(draft.clientId, 'bin'),
      location_id: location.id,
      product_id: product.id,
      code,
    };
    const adjust: CommandInput = {
      kind: 'adjust',
      client_id: draft.clientId,
      replaces_client_id: rejected?.client_id,
      bin_id: binId,
      qty_delta: qtyDelta,
      reason: reason ?? 'other',
      note,
    };
    await submitCommand(bin ? [adjust] : [addBin, adjust], draft.key);
    navigateBack();
    showToast({
      message: `${values.direction === 'add' ? 'Added' : 'Removed'} ${summarizeAdjustment(values)}`,
    });
  }

  function openReturn({ id }: Bin): void {
    resetValues(BLANK_ADJUST_VALUES);
    router.replace({ pathname: '/return', params: { bin: id, qty: values.amount, note: values.note } });
  }

  const footer = (
    <>
      <HiddenWhileTyping>
        <Choice
          label="Direction"
          options={DIRECTION_OPTIONS}
          value={values.direction}
          onChange={(direction) => setValue('direction', direction)}
        />
        <Choice
          label="Reason"
          layout="wrappingSegments"
          options={REASONS_BY_DIRECTION[values.direction].map((reason) => ({
            value: reason,
            label: capitalizeText(reason),
          }))}
          value={values.reason}
          onChange={(reason) => setValue('reason', reason)}
        />
      </HiddenWhileTyping>
      <ErrorNotice message={submit.error} />
      <Button
        label={`${capitalizeText(values.direction)} ${summarizeAdjustment(values)}`}
        blockedReason={validateAdjustment(values, availableQuantity)}
        onPress={submit.run}
      />
    </>
  );
  return (
    <Screen
      title="Manual Adjust"
      subtitle={addBackdatedTime(location.name, backdatedTo)}
      headerAction={
        !isBlankAdjustment(values) && <ClearFormButton onClear={() => resetValues(BLANK_ADJUST_VALUES)} />
      }
      footer={footer}
    >
      <RowGroup>
        <ListRow leading={<ShelfTag code={code} />} title={product.name} subtitle={product.sku} />
        <ListRow
          title={`${formatQuantity(onHand)} now`}
          subtitle={`${formatQuantity(Math.max(addQuantities(onHand, qtyDelta), 0))} after`}
          trailing={
            <Stepper
              label={product.name}
              value={values.amount}
              onChange={(amount) => setValue('amount', amount)}
            />
          }
        />
      </RowGroup>
      <TextField
        label={values.reason === 'other' ? 'What happened?' : 'Note (optional)'}
        hint={`Adjustments lower the compliance score for ${SCORE_WINDOW_DAYS} days`}
        value={values.note}
        onChangeText={(note) => setValue('note', note)}
        maxLength={LIMITS.noteLength}
      />
      {bin && !rejected && values.direction === 'remove' && (
        <RowGroup>
          <ListRow
            icon={Undo2}
            title="Return to supplier"
            subtitle="Sending it back? That is no loss, and costs no points."
            onPress={() => openReturn(bin)}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
