import type { OrderAnswer } from '@fti/domain/commands/receipts/order-check';
import type { Receipt } from '@fti/domain/rows/receipts';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import type { DraftForm } from '@/data/hooks/use-draft-form';
import { ConfirmIssueButton } from '@/shared/serial-numbers/confirm-issue-button';
import { SerialNumberSection } from '@/shared/serial-numbers/serial-number-section';
import type { SerialNumberField } from '@/shared/serial-numbers/use-serial-entry';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { ErrorNotice, Notice } from '@/ui/notice';
import { RowGroup, Section } from '@/ui/panel';
import { JobNumberRow, JobRow } from '../job-row';
import { ReceiptHeading } from '../receipt-heading';
import { ReceiptLayout } from '../receipt-layout';
import { DuplicateJobNotice, DuplicateNotice } from './duplicate-notice';
import { NoPartsReason } from './no-parts-reason';
import { OrderNotice } from './order-notice';
import { ReviewLines } from './review-lines';
import { listAcceptedLines, listReceiptIssuedQuantities, type ReviewValues } from './review-values';
import { ShelfRow } from './shelf-row';
import { SumNotice } from './sum-notice';
import { useReviewForm } from './use-review-form';

function ReviewFields({
  receipt,
  values,
  setValue,
}: { receipt: Receipt } & Pick<DraftForm<ReviewValues>, 'values' | 'setValue'>): ReactNode {
  return (
    <>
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
            <JobRow values={values} setValue={setValue} />
            {values.propertyId !== null && <JobNumberRow values={values} setValue={setValue} />}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

export function ReviewScreen({ receipt }: { receipt: Receipt }): ReactNode {
  const { values, setValue, submit, questions, payload, rejectionReason, acceptLabel, blockedReason } =
    useReviewForm(receipt);
  const isFailed = receipt.status === 'failed';
  const isDuplicate = questions.duplicate?.answer === 'same';
  const serialField: SerialNumberField = {
    quantities: listReceiptIssuedQuantities(payload),
    entries: values.serialNumbers,
    onChange: (entries) => setValue('serialNumbers', entries),
  };

  function changeVendor(vendorText: string | null): void {
    setValue('vendorText', vendorText);
    setValue('isVendorEdited', true);
  }

  function answerOrderQuestion(answer: OrderAnswer): void {
    setValue('orderAnswers', (answers) => [
      ...answers.filter(({ order_id }) => order_id !== answer.order_id),
      answer,
    ]);
  }

  const retakeButton = (
    <Button
      label="Retake photo"
      icon={Camera}
      variant="secondary"
      onPress={() =>
        router.push({
          pathname: '/scan-receipt',
          params: {
            retake: receipt.id,
            property: values.propertyId ?? undefined,
            job: values.jobNumber ?? undefined,
          },
        })
      }
    />
  );
  const footer = (
    <>
      <ErrorNotice message={submit.error} />
      <ConfirmIssueButton
        field={serialField}
        verb="Accept"
        label={acceptLabel}
        blockedReason={blockedReason}
        onPress={submit.run}
      />
    </>
  );
  return (
    <ReceiptLayout title="Review Receipt" receipt={receipt} footer={footer}>
      <Column gap="md">
        <ReceiptHeading
          receipt={{ ...receipt, vendor_text: values.vendorText }}
          onVendorChange={changeVendor}
        />
        {rejectionReason && (
          <Notice tone="warning" title="Your review was not saved" message={rejectionReason} />
        )}
        {questions.duplicate && (
          <DuplicateNotice
            question={questions.duplicate}
            onAnswer={(answer) => setValue('duplicateAnswer', answer)}
          />
        )}
        {questions.duplicate && isDuplicate && (
          <DuplicateJobNotice originalId={questions.duplicate.receipt_id} review={payload} />
        )}
        {questions.orders.map((question) => (
          <OrderNotice key={question.order.id} question={question} onAnswer={answerOrderQuestion} />
        ))}
        {isFailed && (
          <Notice
            tone="warning"
            title="Couldn't read this receipt"
            message="Retake the photo, or enter its lines by hand."
          >
            {retakeButton}
          </Notice>
        )}
        {values.lines.length > 0 && !isDuplicate && (
          <SumNotice receipt={receipt} lines={values.lines.map(({ line }) => line)} />
        )}
      </Column>
      {!isDuplicate && <ReviewFields receipt={receipt} values={values} setValue={setValue} />}
      <SerialNumberSection field={serialField} />
      {!isFailed && retakeButton}
    </ReceiptLayout>
  );
}
