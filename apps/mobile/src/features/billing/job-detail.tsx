import { joinDetails } from '@fti/domain/primitives/text';
import type { BillingTarget } from '@fti/domain/rows/billing';
import type { BillingDetail } from '@fti/domain/wire/billing';
import { useState, type ReactNode } from 'react';
import { useIsOffline } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { ErrorNotice, Notice } from '@/ui/notice';
import { DetailFrame } from '@/ui/pane';
import { Section } from '@/ui/panel';
import { QueryState } from '@/ui/query-state';
import { ScrollColumn } from '@/ui/screen';
import { Text } from '@/ui/text';
import { describeTarget, NO_JOB_NUMBER } from './billing-text';
import { ChecksSection } from './checks-section';
import { BillsSection, IssuesSection, PartsSection, VisitsSection } from './job-sections';
import { LineActions } from './line-actions';
import { LineTable } from './line-table';
import { MarkBilledSheet } from './mark-billed-sheet';
import { listShownLines, toTargetQuery, useJobDetail } from './use-job-detail';

function UnbilledSection({ detail }: { detail: BillingDetail }): ReactNode {
  const { target, parts } = detail;
  const lines = listShownLines(detail);
  if (lines.length === 0) {
    return parts.length > 0 ? (
      <Notice tone="success" title="Every part is billed" />
    ) : (
      <Notice tone="neutral" title="No parts" message="They appear here when they are issued." />
    );
  }
  const isDifference = target.job_number !== null && parts.some(({ billed_qty }) => billed_qty !== 0);
  return (
    <Section title={isDifference ? 'To bill: the difference' : 'To bill'}>
      <LineTable lines={lines} />
      {target.job_number === null && (
        <Text variant="detail" color="muted">
          These parts were issued with no job number, so they are billed by property. To put them on a job,
          open their issue below and correct it.
        </Text>
      )}
    </Section>
  );
}

/** A job, or a property's issues without a job number: what is unbilled and billed, and where it comes from. */
export function JobDetail({ target, isPane }: { target: BillingTarget; isPane: boolean }): ReactNode {
  const { data: detail, error, refetch, showLatest } = useJobDetail(target);
  const isOffline = useIsOffline();
  const [markedDetail, setMarkedDetail] = useState<BillingDetail>();
  const names = {
    property_label: detail?.property_label ?? null,
    address_text: detail?.address_text ?? null,
  };
  const lines = detail ? listShownLines(detail) : [];

  function closeMarkSheet(): void {
    setMarkedDetail(undefined);
    // Another manager's mark changes nothing that this device syncs.
    refetch();
  }

  const footer = detail && lines.length > 0 && (
    <>
      <LineActions
        lines={lines}
        downloadQuery={{ ...toTargetQuery(target), version: String(detail.version) }}
      />
      <Button
        label="Mark billed"
        blockedReason={isOffline ? 'Marking needs a connection' : undefined}
        onPress={() => setMarkedDetail(detail)}
      />
    </>
  );
  return (
    <DetailFrame
      isPane={isPane}
      title={describeTarget({ ...target, ...names })}
      subtitle={joinDetails(
        target.job_number === null ? NO_JOB_NUMBER : names.property_label,
        names.address_text,
      )}
      footer={footer}
    >
      {detail ? (
        <ScrollColumn>
          <ErrorNotice message={error} />
          {showLatest ? (
            <Notice
              tone="warning"
              title="The parts or prices have changed since you opened this"
              message="Marking it now bills only the lines below. Any other parts stay on To bill."
            >
              <Button label="Show the latest" variant="secondary" onPress={showLatest} />
            </Notice>
          ) : (
            <ChecksSection detail={detail} />
          )}
          <UnbilledSection detail={detail} />
          <BillsSection detail={detail} />
          <PartsSection detail={detail} />
          <VisitsSection detail={detail} />
          <IssuesSection detail={detail} />
        </ScrollColumn>
      ) : (
        <QueryState subject="the job" error={error} onRetry={refetch} />
      )}
      {markedDetail && <MarkBilledSheet detail={markedDetail} onClose={closeMarkSheet} />}
    </DetailFrame>
  );
}
