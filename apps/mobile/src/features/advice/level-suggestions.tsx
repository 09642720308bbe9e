import {
  MIN_USAGE_WEEKS,
  suggestLevels,
  type LevelSuggestion,
  type LocationUsage,
} from '@fti/domain/advice/suggest-levels';
import { LIMITS } from '@fti/domain/primitives/limits';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { formatCount } from '@fti/domain/primitives/text';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useSnapshot } from '@/data/hooks/use-client';
import { useServerQuery } from '@/data/hooks/use-server-query';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { listBinViews, type BinView } from '@/data/queries/bins';
import type { Snapshot } from '@/data/replica/snapshot';
import { useIdSet } from '@/shared/use-id-set';
import { Button } from '@/ui/button';
import { CheckboxRow } from '@/ui/checkbox-row';
import { EmptyState } from '@/ui/empty-state';
import { Column, Divider } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';
import { QueryState } from '@/ui/query-state';
import { useShowToast } from '@/ui/toast';
import { VirtualList } from '@/ui/virtual-list';

type BinSuggestion = BinView & LevelSuggestion;

/** The largest change in money comes first. A part on several shelves is skipped, as its levels are split by hand. */
function listSuggestions(snapshot: Snapshot, locationId: string, usage: LocationUsage): BinSuggestion[] {
  const getChangeValue = ({ bin, product, min_level }: BinSuggestion): number =>
    Math.abs(min_level - bin.min_level) * product.unit_cost;
  return usage.products
    .flatMap(({ product_id, weekly_quantities }) => {
      const [view, ...otherViews] = listBinViews(snapshot, { location_id: locationId, product_id });
      const suggestion =
        view && otherViews.length === 0 && suggestLevels(view.bin, weekly_quantities, usage.week_count);
      return suggestion ? { ...view, ...suggestion } : [];
    })
    .sort((left, right) => getChangeValue(right) - getChangeValue(left))
    .slice(0, LIMITS.linesPerCommand);
}

function describeSuggestion(
  { bin, min_level, max_level, totalUsage, busiestWeekUsage }: BinSuggestion,
  weekCount: number,
): string {
  return [
    `Min ${formatQuantity(bin.min_level)} → ${min_level}, max ${bin.max_level ?? 'none'} → ${max_level}`,
    `Used ${formatQuantity(totalUsage)} in ${weekCount} weeks, and ${formatQuantity(busiestWeekUsage)} in the busiest`,
  ].join('\n');
}

function SuggestionList({ locationId, usage }: { locationId: string; usage: LocationUsage }): ReactNode {
  const submitCommand = useSubmitCommand();
  const snapshot = useSnapshot();
  const showToast = useShowToast();
  const exclusions = useIdSet();
  const suggestions = useMemo(
    () => listSuggestions(snapshot, locationId, usage),
    [snapshot, locationId, usage],
  );
  const lines = suggestions
    .filter(({ bin }) => !exclusions.ids.has(bin.id))
    .map(({ bin, min_level, max_level }) => ({ bin_id: bin.id, min_level, max_level }));
  const apply = useAction(async () => {
    await submitCommand({ kind: 'set_bin_levels', lines });
    showToast({ message: `Changed the levels of ${formatCount(lines.length, 'bin')}` });
  });
  const emptyMessage =
    usage.week_count < MIN_USAGE_WEEKS
      ? `Suggestions start after ${MIN_USAGE_WEEKS} weeks of use.`
      : 'The levels here fit what was used.';
  return (
    <>
      <VirtualList
        items={suggestions}
        getKey={({ bin }) => bin.id}
        renderItem={(suggestion) => (
          <CheckboxRow
            title={suggestion.product.name}
            subtitle={describeSuggestion(suggestion, usage.week_count)}
            isChecked={!exclusions.ids.has(suggestion.bin.id)}
            onChange={(isChecked) => exclusions.setIncluded([suggestion.bin.id], !isChecked)}
          />
        )}
        empty={<EmptyState icon={CircleCheck} title="No changes to suggest" message={emptyMessage} />}
      />
      {suggestions.length > 0 && (
        <>
          <Divider />
          <Column padding="md" gap="sm">
            <ErrorNotice message={apply.error} />
            <Button
              label={`Apply to ${formatCount(lines.length, 'bin')}`}
              blockedReason={lines.length === 0 ? 'Tick a part' : undefined}
              onPress={apply.run}
            />
          </Column>
        </>
      )}
    </>
  );
}

export function LevelSuggestions({ locationId }: { locationId: string }): ReactNode {
  const { data: usage, error, refetch } = useServerQuery<LocationUsage>(`/api/locations/${locationId}/usage`);
  if (usage) return <SuggestionList locationId={locationId} usage={usage} />;
  return <QueryState subject="what was used" error={error} onRetry={refetch} />;
}
