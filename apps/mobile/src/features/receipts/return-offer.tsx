import { formatMoney, sumAmounts } from '@fti/domain/primitives/money';
import { joinDetails } from '@fti/domain/primitives/text';
import { formatDate } from '@fti/domain/primitives/time';
import {
  calculateUnappliedAmount,
  listMemoCredits,
  matchCreditMemo,
} from '@fti/domain/returns/match-credit-memo';
import { calculateUncreditedAmount, findReturnSupplierName } from '@fti/domain/returns/supplier-return';
import { describeBinLines } from '@fti/domain/rows/descriptions';
import type { Receipt } from '@fti/domain/rows/receipts';
import type { SupplierReturn } from '@fti/domain/rows/returns';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { PickerSheet } from '@/shared/pickers/picker-sheet';
import { CreditSheet } from '@/shared/returns/credit-sheet';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

const MAX_OFFERS = 3;

function CreditedNotice({
  memo,
  supplierReturn,
}: {
  memo: Receipt;
  supplierReturn: SupplierReturn;
}): ReactNode {
  const snapshot = useSnapshot();
  const amountText = formatMoney(
    sumAmounts(listMemoCredits(supplierReturn, memo)),
    useOrganization().currency,
  );
  return (
    <Notice
      tone="success"
      title={
        supplierReturn.settled_at
          ? `Closed its return with ${amountText}`
          : `Credited ${amountText} to its return`
      }
      message={describeBinLines(snapshot, supplierReturn.lines)}
    >
      <Button
        label="Open the return"
        variant="plain"
        shape="compact"
        onPress={() => router.push(`/returns/${supplierReturn.id}`)}
      />
    </Notice>
  );
}

function OpenReturnOffers({ memo, amount }: { memo: Receipt; amount: number }): ReactNode {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const [isPicking, setIsPicking] = useState(false);
  const [chosenId, setChosenId] = useState<string>();
  const matches = matchCreditMemo(snapshot, memo, snapshot.listRows('supplier_returns'));
  const options = matches.map(({ supplierReturn, isLikely }) => ({
    id: supplierReturn.id,
    isLikely,
    title: describeBinLines(snapshot, supplierReturn.lines),
    subtitle: joinDetails(
      findReturnSupplierName(snapshot, supplierReturn),
      `returned ${formatDate(supplierReturn.occurred_at)}`,
      `${formatMoney(calculateUncreditedAmount(supplierReturn), currency)} owed`,
    ),
  }));
  const offers = options.filter(({ isLikely }) => isLikely).slice(0, MAX_OFFERS);
  const chosenReturn = snapshot.getRow('supplier_returns', chosenId ?? '');
  if (options.length === 0)
    return (
      <Notice tone="neutral" title="No return awaits a credit" message="A credit memo moves no stock." />
    );
  // With several returns on one memo, each is offered what it is owed.
  const offeredAmount =
    chosenReturn && offers.length > 1 ? Math.min(amount, calculateUncreditedAmount(chosenReturn)) : amount;
  return (
    <>
      {offers.map(({ id, title, subtitle }) => (
        <Notice
          key={id}
          tone="accent"
          title="Is this the credit for a return?"
          message={`${title}. ${subtitle}.`}
        >
          <Button label="Close this return" variant="secondary" onPress={() => setChosenId(id)} />
        </Notice>
      ))}
      {options.length > offers.length && (
        <Button
          label={offers.length > 0 ? 'Choose another return' : 'Choose its return'}
          variant="secondary"
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && (
        <PickerSheet
          title="Which return does it credit?"
          options={options}
          onSelect={setChosenId}
          onClose={() => setIsPicking(false)}
        />
      )}
      {chosenReturn && (
        <CreditSheet
          supplierReturn={chosenReturn}
          memo={{ id: memo.id, amount: offeredAmount }}
          onClose={() => setChosenId(undefined)}
        />
      )}
    </>
  );
}

/** Offers a manager the returns that a credit memo may close. Their stock left when they were recorded. */
export function ReturnOffer({ memo }: { memo: Receipt }): ReactNode {
  const snapshot = useSnapshot();
  if (snapshot.actor.role !== 'manager')
    return (
      <Notice
        tone="neutral"
        title="A credit memo moves no stock"
        message="A manager closes its return with it."
      />
    );
  const creditedReturns = snapshot
    .listRows('supplier_returns')
    .filter((each) => listMemoCredits(each, memo).length > 0);
  const amount = calculateUnappliedAmount(snapshot, memo, creditedReturns);
  return (
    <>
      {creditedReturns.map((supplierReturn) => (
        <CreditedNotice key={supplierReturn.id} memo={memo} supplierReturn={supplierReturn} />
      ))}
      {(creditedReturns.length === 0 || amount > 0) && <OpenReturnOffers memo={memo} amount={amount} />}
    </>
  );
}
