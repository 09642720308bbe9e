import type { Receipt } from '@fti/domain/rows/receipts';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { ErrorNotice, Notice } from '@/ui/notice';
import { RowGroup, Section } from '@/ui/panel';
import { JobRow } from '../job-row';
import { ReceiptHeading } from '../receipt-heading';
import { ReceiptLayout } from '../receipt-layout';
import { NoPartsReason } from './no-parts-reason';
import { ReviewLines } from './review-lines';
import { listAcceptedLines } from './review-values';
import { ShelfRow } from './shelf-row';
import { SumNotice } from './sum-notice';
import { useReviewForm } from './use-review-form';

export function ReviewScreen({ receipt }: { receipt: Receipt }): ReactNode {
  const { values, setValue, submit, acceptLabel, blockedReason } = useReviewForm(receipt);
  const isFailed = receipt.status === 'failed';
  const retakeButton = (
    <Button
      label="Retake photo"
      icon={Camera}
      variant="secondary"
      onPress={() => router.push(`/scan-receipt?retake=${receipt.id}`)}
    />
  );
  const footer = (
    <>
      <ErrorNotice message={submit.error} />
      <Button label={acceptLabel} blockedReason={blockedReason} onPress={submit.run} />
    </>
  );
  return (
    <ReceiptLayout title="Review Receipt" receipt={receipt} footer={footer}>
      <Column gap="md">
        <ReceiptHeading receipt={receipt} />
        {isFailed && (
          <Notice
            tone="warning"
            title="Couldn't read this receipt"
            message="Retake the photo, or enter its lines by hand."
          >
            {retakeButton}
          </Notice>
        )}
        {values.lines.length > 0 && (
          <SumNotice receipt={receipt} lines={values.lines.map(({ line }) => line)} />
        )}
      </Column>
      <ReviewLines
        locationId={receipt.location_id}
        values={values}
        onChange={(lines) => setValue('lines', lines)}
      />
      {listAcceptedLines(values).length === 0 ? (
        <NoPartsReason reason={values.reason} onChange={(reason) => setValue('reason', reason)} />
      ) : (
        <Section title="Where the parts go">
          <RowGroup>
            <ShelfRow
              locationId={receipt.location_id}
              shelfCode={values.shelfCode}
              onChange={(shelfCode) => setValue('shelfCode', shelfCode)}
            />
            <JobRow
              propertyId={values.propertyId}
              onChange={(propertyId) => setValue('propertyId', propertyId)}
            />
          </RowGroup>
        </Section>
      )}
      {!isFailed && retakeButton}
    </ReceiptLayout>
  );
}
