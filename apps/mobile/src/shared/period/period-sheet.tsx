import { formatPeriod, validatePeriod, type Period } from '@fti/domain/reports/period';
import type { PeriodPresets } from '@fti/domain/reports/period-presets';
import { useState, type ReactNode } from 'react';
import { useOrganization } from '@/data/hooks/use-client';
import { DateField } from '@/device/date-field';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { usePeriodPresets } from './use-period-presets';

interface PeriodSheetProps {
  period: Partial<Period>;
  /** Asks for one day, which is the `to` of the selected period. */
  isSingleDay?: boolean;
  onSelect: (period: Period) => void;
  onClose: () => void;
}

function toDayPresets(presets: PeriodPresets): Record<string, Period> {
  return {
    Today: presets['This month'],
    'End of last month': presets['Last month'],
    'End of last year': presets['Last year'],
  };
}

/** For example "New York" for America/New_York. */
function describeTimeZone(timeZone: string): string {
  return timeZone.replace(/^.*\//, '').replace(/_/g, ' ');
}

/** Picks a common period with one tap or any other by its days, and closes. */
export function PeriodSheet({ period, isSingleDay, onSelect, onClose }: PeriodSheetProps): ReactNode {
  const { time_zone } = useOrganization();
  const presets = usePeriodPresets();
  const [from, setFrom] = useState(period.from ?? '');
  const [to, setTo] = useState(period.to ?? presets.Today.to);
  const enteredPeriod = { from: isSingleDay ? to : from, to };
  const blockedReason = validatePeriod(enteredPeriod);

  function selectPeriod(selectedPeriod: Period): void {
    onClose();
    onSelect(selectedPeriod);
  }

  const footer = (
    <Button
      label={blockedReason ?? `Show ${formatPeriod(enteredPeriod)}`}
      blockedReason={blockedReason}
      onPress={() => selectPeriod(enteredPeriod)}
    />
  );
  return (
    <Sheet title={isSingleDay ? 'Choose a day' : 'Choose dates'} onClose={onClose} footer={footer}>
      <Row wrap>
        {Object.entries(isSingleDay ? toDayPresets(presets) : presets).map(([label, preset]) => (
          <Button
            key={label}
            label={label}
            variant="secondary"
            shape="compact"
            onPress={() => selectPeriod(preset)}
          />
        ))}
      </Row>
      {!isSingleDay && <DateField label="First day" value={from} onChange={setFrom} />}
      <DateField label={isSingleDay ? 'Day' : 'Last day'} value={to} onChange={setTo} />
      <Text
        variant="detail"
        color="muted"
      >{`A day ends at midnight, ${describeTimeZone(time_zone)} time.`}</Text>
    </Sheet>
  );
}
