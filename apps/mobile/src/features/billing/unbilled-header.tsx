import { formatMoney } from '@fti/domain/primitives/money';
import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import type { UnbilledPage, UnbilledSort } from '@fti/domain/wire/billing';
import { buildInvestigationHref } from '@fti/domain/wire/investigation-link';
import { router } from 'expo-router';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useOrganization } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { Column, Divider, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

const SORT_LABELS: Record<UnbilledSort, string> = { price: 'Largest first', oldest: 'Oldest first' };

/** The list's total and order, and the issues that cannot be listed. */
export function UnbilledHeader({
  page,
  sort,
}: {
  page: UnbilledPage | undefined;
  sort: UnbilledSort;
}): ReactNode {
  const { currency } = useOrganization();
  if (!page) return null;
  const { total, unassigned_issue_count } = page;
  return (
    <>
      {total.job_count > 0 && (
        <Row padding="xs" justify="space-between" wrap>
          <Column padding="md">
            <Text variant="label">
              {joinDetails(formatCount(total.job_count, 'job'), formatMoney(total.price, currency))}
            </Text>
          </Column>
          <Button
            label={SORT_LABELS[sort]}
            icon={ArrowDownUp}
            variant="plain"
            shape="compact"
            onPress={() => router.setParams({ sort: sort === 'price' ? 'oldest' : undefined })}
          />
        </Row>
      )}
      {total.job_count > 0 && <Divider />}
      {unassigned_issue_count > 0 && (
        <>
          <ListRow
            icon={MapPinOff}
            title={`${formatCount(unassigned_issue_count, 'issue')} cannot be billed yet`}
            subtitle="Add a job number or a property"
            onPress={() => router.push(buildInvestigationHref({ finding: 'issues_without_property' }))}
          />
          <Divider />
        </>
      )}
    </>
  );
}
