import { isProposalLine } from '@fti/domain/orders/restock';
import { buildLineRevision, type LineRevision, type StaleLine } from '@fti/domain/orders/stale-lines';
import { LIMITS } from '@fti/domain/primitives/limits';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { formatCount } from '@fti/domain/primitives/text';
import { describeProduct } from '@fti/domain/rows/descriptions';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction, type Action } from '@/data/hooks/use-action';
import { useSnapshot } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import type { Snapshot } from '@/data/replica/snapshot';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { ErrorNotice, Notice } from '@/ui/notice';
import { useColors } from '@/ui/theme';
import { useShowToast } from '@/ui/toast';
import { SPACE } from '@/ui/tokens';

export function describeStaleCause({ cause, onOrderQuantity }: StaleLine): string {
  const descriptions: Record<StaleLine['cause'], string> = {
    restocked: 'Restocked since it was proposed',
    on_order: `${formatQuantity(onOrderQuantity)} already on another order`,
    levels_changed: 'Its levels have changed',
    unknown: 'More than the bin needs now',
  };
  return descriptions[cause];
}

export function describeStaleCount(staleCount: number): string {
  return `${formatCount(staleCount, 'line is', 'lines are')} out of date`;
}

function canReviseLine(snapshot: Snapshot, { line }: StaleLine): boolean {
  return snapshot.actor.role === 'manager' || isProposalLine(snapshot, line.id);
}

function useReviseLines(): Action<[LineRevision[], string]> {
  const submitCommand = useSubmitCommand();
  const showToast = useShowToast();
  return useAction(async (lines: LineRevision[], successMessage: string) => {
    await submitCommand({ kind: 'revise_order_lines', lines });
    showToast({ message: successMessage });
  });
}

/** Says why a line is out of date, and updates, removes or keeps it in one tap. */
export function StaleLineNotice({ staleLine }: { staleLine: StaleLine }): ReactNode {
  const { line, neededQuantity } = staleLine;
  const snapshot = useSnapshot();
  const revision = useReviseLines();
  const title = describeStaleCause(staleLine);
  if (!canReviseLine(snapshot, staleLine))
    return <Notice tone="warning" title={title} message="A manager can still change it." />;
  const productName = describeProduct(snapshot, line.product_id);
  const choices = [
    neededQuantity === 0
      ? { label: 'Remove', qty: 0, verb: 'Removed' }
      : { label: `Update to ${formatQuantity(neededQuantity)}`, qty: neededQuantity, verb: 'Changed' },
    { label: `Keep ${formatQuantity(line.qty_ordered)}`, qty: line.qty_ordered, verb: 'Kept' },
  ];
  return (
    <Notice tone="warning" title={title}>
      <Row align="stretch">
        {choices.map(({ label, qty, verb }) => (
          <Button
            key={verb}
            fill
            label={label}
            variant="secondary"
            shape="compact"
            isBusy={revision.isRunning}
            onPress={() => revision.run([buildLineRevision(staleLine, qty)], `${verb} ${productName}`)}
          />
        ))}
      </Row>
      <ErrorNotice message={revision.error} />
    </Notice>
  );
}

/** Counts the lines that are out of date, and gives each the quantity that its bin needs in one tap. */
export function StaleLinesSummary({ staleLines }: { staleLines: StaleLine[] }): ReactNode {
  const snapshot = useSnapshot();
  const revision = useReviseLines();
  if (!staleLines.some((staleLine) => canReviseLine(snapshot, staleLine))) return null;
  const revisions = staleLines
    .slice(0, LIMITS.linesPerCommand)
    .map((staleLine) => buildLineRevision(staleLine, staleLine.neededQuantity));
  const removalCount = revisions.filter(({ qty }) => qty === 0).length;
  const lineCount = formatCount(revisions.length, 'line');
  return (
    <Notice
      tone="warning"
      title={describeStaleCount(staleLines.length)}
      message={
        removalCount > 0
          ? `Update to what each bin needs now. That removes ${formatCount(removalCount, 'line')}.`
          : 'Update to what each bin needs now.'
      }
    >
      <Button
        label={`Update ${lineCount}`}
        variant="secondary"
        shape="compact"
        isBusy={revision.isRunning}
        onPress={() => revision.run(revisions, `Updated ${lineCount}`)}
      />
      <ErrorNotice message={revision.error} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  rowNotice: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});

/** Shows a line's `ListRow` over its notice, if it is out of date. */
export function FlaggedRow({
  staleLine,
  children,
}: {
  staleLine: StaleLine | undefined;
  children: ReactNode;
}): ReactNode {
  const { surface } = useColors();
  return (
    <>
      {children}
      {staleLine && (
        <View style={[styles.rowNotice, { backgroundColor: surface }]}>
          <StaleLineNotice key={staleLine.line.id} staleLine={staleLine} />
        </View>
      )}
    </>
  );
}
