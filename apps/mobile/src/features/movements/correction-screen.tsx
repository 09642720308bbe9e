import {
  FREE_REDUCTION_HOURS,
  getFreeReductionDeadline,
  isLateReduction,
} from '@fti/domain/commands/corrections/correct-issue';
import { LIMITS } from '@fti/domain/primitives/limits';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import { formatDateTime } from '@fti/domain/primitives/time';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { SerialEntry } from '@fti/domain/rows/serial-numbers';
import type { Issue } from '@fti/domain/rows/stock';
import { appendUnit } from '@fti/domain/rows/unit-conversion';
import { POINTS_PER_ISSUE } from '@fti/domain/score/penalties';
import { SCORE_WINDOW_DAYS } from '@fti/domain/score/window';
import { diffSerialEntries, listSerialNumbers } from '@fti/domain/serial-numbers/serial-entries';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useNow } from '@/data/hooks/use-now';
import { useHistoryRecord } from '@/data/hooks/use-history-record';
import { useRejectedCommand } from '@/data/hooks/use-rejected-command';
import { OpenJobButton } from '@/shared/pickers/open-job-button';
import { PropertyPicker } from '@/shared/pickers/property-picker';
import { SerialNumberRows } from '@/shared/serial-numbers/serial-number-section';
import { SerialNumberSheet } from '@/shared/serial-numbers/serial-number-sheet';
import { JobNumberField } from '@/shared/stock/job-number-field';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { ErrorNotice, Notice } from '@/ui/notice';
import { RowGroup, Section } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { summarizeCorrection, type CorrectedLine } from './correction-values';
import { PropertySection } from './property-section';
import { ReturnedSerials } from './returned-serials';
import { UnavailableRecordScreen } from './unavailable-record-screen';
import { useCorrectionForm, type CorrectionTarget } from './use-correction-form';

/** The target is `issue`, or the issue of the rejected correction `replaces`. `edit=serials` starts at its serial numbers. */
type CorrectionParams = Partial<Record<'issue' | 'replaces' | 'edit', string>>;

function ReductionCost({ issue }: { issue: Issue }): ReactNode {
  const now = useNow();
  if (!isLateReduction(issue, now)) {
    return (
      <Text variant="detail" color="muted">
        {`Lowering a quantity costs no points until ${formatDateTime(getFreeReductionDeadline(issue))}.`}
      </Text>
    );
  }
  return (
    <Notice
      tone="warning"
      title={`Lowering a quantity costs ${POINTS_PER_ISSUE} points`}
      message={
        issue.late_reduction_at
          ? `This issue was lowered late before. It counts once, but its ${SCORE_WINDOW_DAYS} days start again.`
          : `This issue is more than ${FREE_REDUCTION_HOURS} hours old. The points come back after ${SCORE_WINDOW_DAYS} days.`
      }
    />
  );
}

function CorrectedLineRow({
  line,
  onChange,
}: {
  line: CorrectedLine;
  onChange: (qty: number) => void;
}): ReactNode {
  const { productName, issuedQuantity, returnedQuantity, qty } = line;
  const issuedText = appendUnit(useSnapshot(), line.movement.product_id, formatQuantity(issuedQuantity));
  return (
    <Column padding="md" gap="sm">
      <Text variant="label">{productName}</Text>
      <Row justify="space-between" wrap>
        <Column>
          <Text variant="detail" color="muted">{`${issuedText} issued`}</Text>
          {returnedQuantity > 0 && (
            <Text variant="detail" color="accent">{`${formatQuantity(returnedQuantity)} to put back`}</Text>
          )}
        </Column>
        <Stepper
          allowsZero
          label={productName}
          value={qty}
          isInvalid={returnedQuantity < 0}
          onChange={onChange}
        />
      </Row>
      {returnedQuantity < 0 && (
        <Notice
          tone="danger"
          title="A correction can only lower a quantity"
          message="If you used more, issue the rest."
        />
      )}
    </Column>
  );
}

function CorrectionForm(target: CorrectionTarget): ReactNode {
  const { issue, rows } = target;
  const { values, setValue, submit, correction, blockedReason } = useCorrectionForm(target);
  const [isPickingProperty, setIsPickingProperty] = useState(false);
  const startsAtSerials = useLocalSearchParams<CorrectionParams>().edit === 'serials';
  const [isEditingSerials, setIsEditingSerials] = useState(startsAtSerials);
  const propertyId = values.propertyId ?? issue.property_id;
  const jobNumber = values.jobNumber ?? issue.job_number ?? '';
  const setJobNumber = (text: string): void => setValue('jobNumber', text);
  const serialValues = { quantities: correction.quantities, entries: correction.serialEntries };
  const savesFromSheet = startsAtSerials && blockedReason === undefined;
  const setSerialEntries = (entries: SerialEntry[]): void =>
    setValue('serialChanges', diffSerialEntries(listSerialNumbers(rows, issue.id), entries));
  const footer = (
    <>
      <ErrorNotice message={submit.error} />
      <Button
        label={summarizeCorrection(correction).action}
        blockedReason={blockedReason}
        isBusy={submit.isRunning}
        onPress={submit.run}
      />
    </>
  );
  return (
    <Screen
      title="Correct an issue"
      subtitle={joinDetails(describeLocation(rows, issue.location_id), formatDateTime(issue.occurred_at))}
      footer={footer}
    >
      <PropertySection propertyId={propertyId} onPress={() => setIsPickingProperty(true)} />
      <JobNumberField value={jobNumber} onChangeText={setJobNumber} />
      <OpenJobButton propertyId={propertyId} jobNumber={jobNumber} onSelect={setJobNumber} />
      <Section title="What was really used">
        <ReductionCost issue={issue} />
        <RowGroup>
          {correction.lines.map((line) => (
            <CorrectedLineRow
              key={line.movement.id}
              line={line}
              onChange={(qty) => setValue('quantities', { ...values.quantities, [line.movement.id]: qty })}
            />
          ))}
        </RowGroup>
      </Section>
      <ReturnedSerials correction={correction} onChange={setSerialEntries} />
      <SerialNumberRows {...serialValues} onPress={() => setIsEditingSerials(true)} />
      {correction.loweredLines.length > 0 && (
        <TextField
          label="Why? (optional)"
          value={values.note}
          onChangeText={(note) => setValue('note', note)}
          maxLength={LIMITS.noteLength}
        />
      )}
      {isEditingSerials && (
        <SerialNumberSheet
          field={{ ...serialValues, onChange: setSerialEntries }}
          confirmLabel={savesFromSheet ? summarizeCorrection(correction).action : 'Done'}
          onConfirm={savesFromSheet ? submit.run : undefined}
          onClose={() => setIsEditingSerials(false)}
        />
      )}
      {isPickingProperty && (
        <PropertyPicker
          onSelect={(id) => setValue('propertyId', id)}
          onClose={() => setIsPickingProperty(false)}
        />
      )}
    </Screen>
  );
}

export function CorrectionScreen(): ReactNode {
  const params = useLocalSearchParams<CorrectionParams>();
  const rejected = useRejectedCommand('correct_issue', params.replaces);
  const { record: issue, rows, query } = useHistoryRecord('issues', rejected?.issue_id ?? params.issue ?? '');
  if (!issue) return <UnavailableRecordScreen subject="issue" query={query} />;
  return <CorrectionForm key={issue.id} issue={issue} rows={rows} rejected={rejected} />;
}
