import { explainVariances, type VarianceExplanation } from '@fti/domain/advice/explain-variances';
import { isOpenCount, toCountVariance } from '@fti/domain/ledger/count-variances';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { formatCount } from '@fti/domain/primitives/text';
import type { Bin } from '@fti/domain/rows/stock';
import type { CountDetail } from '@fti/domain/wire/counts';
import { router } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useMemo, useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { OnlineCommandButton } from '@/shared/online-command';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/panel';
import { Sheet } from '@/ui/sheet';
import { LikelyCauses } from '../likely-causes';
import type { DetailLine } from './detail-lines';

interface TransferButtonProps {
  detail: CountDetail;
  explanation: VarianceExplanation;
  otherBin: Bin;
}

function RecordTransferButton({
  detail,
  explanation: { bin, variance },
  otherBin,
}: TransferButtonProps): ReactNode {
  const [source, destination] = variance < 0 ? [bin, otherBin] : [otherBin, bin];
  const qty = Math.abs(variance);
  const counts = [bin, otherBin].flatMap(({ id, count_variances }) => {
    const line = detail.lines.find(({ bin_id }) => bin_id === id);
    return (
      (line && toCountVariance(line)) ?? count_variances.filter((count) => !isOpenCount(count)).at(-1) ?? []
    );
  });
  return (
    <OnlineCommandButton
      command={{
        kind: 'transfer',
        to_location_id: destination.location_id,
        to_code: destination.code,
        lines: [{ bin_id: source.id, qty }],
        already_counted: counts,
      }}
      label="Record the transfer"
      message={`A transfer of ${formatQuantity(qty)} is dated before both counts. No stock changes, and both variances leave the scores.`}
      successMessage="Recorded the transfer"
    />
  );
}

/** A row that opens the likely causes of a recorded count's unexplained variances. */
export function DetailCauses({ detail, lines }: { detail: CountDetail; lines: DetailLine[] }): ReactNode {
  const snapshot = useSnapshot();
  const [isOpen, setIsOpen] = useState(false);
  const { location_id, started_at, submitted_at, confirmed_at } = detail.count;
  const explanations = useMemo(
    () =>
      explainVariances(snapshot, {
        lines: lines.filter((line) => !line.needsRecount),
        countedAt: submitted_at ?? started_at,
        viewerRole: snapshot.actor.role,
      }),
    [snapshot, lines, submitted_at, started_at],
  );
  if (explanations.length === 0) return null;

  function renderLink(label: string, href: string): ReactNode {
    const openLink = (): void => {
      setIsOpen(false);
      router.push(href);
    };
    return <Button label={label} variant="secondary" onPress={openLink} />;
  }

  function renderRemedy(explanation: VarianceExplanation): ReactNode {
    const { cause } = explanation;
    if (cause.kind === 'delivery')
      return renderLink('Receive the delivery', `/receive?order=${cause.orderId}`);
    if (cause.kind === 'receipt') return renderLink('Open the receipt', `/receipts/${cause.receiptId}`);
    if (cause.kind === 'opposite_variance' && confirmed_at !== null) {
      return <RecordTransferButton detail={detail} explanation={explanation} otherBin={cause.otherBin} />;
    }
    return renderLink('Count again', `/count?location=${location_id}`);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Lightbulb}
          title={`${formatCount(explanations.length, 'variance has', 'variances have')} a likely cause`}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <Sheet title="Explain the variances" onClose={() => setIsOpen(false)}>
          <LikelyCauses explanations={explanations} renderRemedy={renderRemedy} />
        </Sheet>
      )}
    </>
  );
}
