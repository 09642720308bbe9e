import type { OrderAnswer } from '@fti/domain/commands/receipts/order-check';
import { getDocumentName } from '@fti/domain/receipts/receipt';
import type { Receipt } from '@fti/domain/rows/receipts';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useSnapshot } from '@/data/hooks/use-client';
import type { DraftForm } from '@/data/hooks/use-draft-form';
import { OpenJobButton } from '@/shared/pickers/open-job-button';
import { ConfirmIssueButton } from '@/shared/serial-numbers/confirm-issue-button';
import { SerialNumberSection } from '@/shared/serial-numbers/serial-number-section';
import type { SerialNumberField } from '@/shared/serial-numbers/use-serial-entry';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { ErrorNotice, Notice } from '@/ui/notice';
import { RowGroup, Section } from '@/ui/panel';
import { InvoiceCheck } from '../invoices/invoice-check';
import { JobNumberRow, JobRow } from '../job-row';
import { ReceiptHeading } from '../receipt-heading';
import { ReceiptLayout } from '../receipt-layout';
import { ReturnOffer } from '../return-offer';
import { toBilledLines } from './document-values';
import { DuplicateJobNotice, DuplicateNotice } from './duplicate-notice';
import { KindSection } from './kind-section';
import { NoPartsReason } from './no-parts-reason';
import { OrderNotice } from './order-notice';
import { PrintedJobNotice } from './printed-job-notice';
import { ReviewLines } from './review-lines';
import { listAcceptedLines, listReceiptIssuedQuantities, type ReviewValues } from './review-values';
import { ShelfRow } from './shelf-row';
import { SumNotice } from './sum-notice';
import { SupplierOrderNotice } from './supplier-order-notice';
import { useReviewForm, type Correction } from './use-review-form';

function ReviewFields({
  receipt,
  values,
  setValue,
  addsStock,
}: { receipt: Receipt; addsStock: boolean } & Pick<
  DraftForm<ReviewValues>,
  'values' | 'setValue'
>): ReactNode {
  const lineSection = (
    <ReviewLines
      locationId={receipt.location_id}
      values={values}
      addsStock={addsStock}
      onChange={(lines) => setValue('lines', lines)}
    />
  );
  if (!addsStock) return lineSection;
  return (
    <>
      {lineSection}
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
          <OpenJobButton
            propertyId={values.propertyId}
            jobNumber={values.jobNumber}
            onSelect={(number) => setValue('jobNumber', number)}
          />
        </Section>
      )}
    </>
  );
}

export function ReviewScreen({
  receipt,
  correction,
}: {
  receipt: Receipt;
  correction?: Correction;
}): ReactNode {
  const form = useReviewForm(receipt, correction);
  const {
    values,
    setValue,
    submit,
    questions,
    attachment,
    payload,
    rejectionReason,
    acceptLabel,
    blockedReason,
  } = form;
  const isManager = useSnapshot().actor.role === 'manager';
  const checkedOrderId =
    isManager && !correction && attachment?.document_kind === 'invoice' && attachment.supplier_order_id;
  const addsStock = !attachment && questions.supplierOrder?.answer !== null;
  const reviewedReceipt = { ...receipt, vendor_text: values.vendorText, document_kind: values.documentKind };
  const cancelCorrection = useAction(() => form.discardDraft().then(correction?.onClose));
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
      label={receipt.is_pdf ? 'Replace the PDF' : 'Retake photo'}
      icon={receipt.is_pdf ? FileUp : Camera}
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
      {correction && (
        <Button label="Keep it as it was" variant="plain" shape="compact" onPress={cancelCorrection.run} />
      )}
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
    <ReceiptLayout title={`Review ${getDocumentName(values.documentKind)}`} receipt={receipt} footer={footer}>
      <Column gap="md">
        <ReceiptHeading receipt={reviewedReceipt} onVendorChange={changeVendor} />
        {rejectionReason && (
          <Notice tone="warning" title="Your review was not saved" message={rejectionReason} />
        )}
        {questions.duplicate && (
          <DuplicateNotice
            receipt={reviewedReceipt}
            question={questions.duplicate}
            onAnswer={(answer) => setValue('duplicateAnswer', answer)}
          />
        )}
        {questions.duplicate && isDuplicate && (
          <DuplicateJobNotice originalId={questions.duplicate.receipt_id} review={payload} />
        )}
        {questions.supplierOrder && (
          <SupplierOrderNotice
            receipt={receipt}
            question={questions.supplierOrder}
            values={values}
            setValue={setValue}
          />
        )}
        {attachment?.document_kind === 'credit_memo' && <ReturnOffer memo={receipt} />}
        {questions.orders.map((question) => (
          <OrderNotice key={question.order.id} question={question} onAnswer={answerOrderQuestion} />
        ))}
        {addsStock && !isDuplicate && (
          <PrintedJobNotice receipt={receipt} values={values} setValue={setValue} />
        )}
        {isFailed && (
          <Notice
            tone="warning"
            title="Couldn't read this receipt"
            message={`${receipt.is_pdf ? 'Send another copy' : 'Retake the photo'}, or enter its lines by hand.`}
          >
            {retakeButton}
          </Notice>
        )}
        {values.lines.length > 0 && !isDuplicate && (
          <SumNotice receipt={reviewedReceipt} lines={values.lines.map(({ line }) => line)} />
        )}
      </Column>
      {checkedOrderId && !blockedReason && (
        <InvoiceCheck
          invoice={receipt}
          supplierOrderId={checkedOrderId}
          lines={toBilledLines(payload.lines)}
        />
      )}
      {!isDuplicate && (
        <ReviewFields receipt={receipt} values={values} setValue={setValue} addsStock={addsStock} />
      )}
      <SerialNumberSection field={serialField} />
      {!isDuplicate && <KindSection values={values} setValue={setValue} />}
      {!isFailed && !correction && retakeButton}
    </ReceiptLayout>
  );
}
