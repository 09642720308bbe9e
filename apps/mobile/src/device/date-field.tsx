import { formatLocalDate, isLocalDate, toLocalDate, type LocalDate } from '@fti/domain/reports/period';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { PickerField } from '@/ui/picker-field';
import { Sheet } from '@/ui/sheet';
import { useColors } from '@/ui/theme';
import { DARK_COLORS } from '@/ui/tokens';
import type { DateFieldProps } from './date-field-props';

/** The system's pickers show an instant in the device's time zone. Without a valid `value`, they start at today. */
function toPickerDate(value: LocalDate): Date {
  return isLocalDate(value)
    ? DateTime.fromISO(value, { zone: 'system' }).set({ hour: 12 }).toJSDate()
    : new Date();
}

function fromPickerDate(date: Date): LocalDate {
  return toLocalDate(DateTime.fromJSDate(date, { zone: 'system' }));
}

/** iOS has no date dialog. Its calendar also reports a change of month, so a button confirms the day. */
function CalendarSheet({
  label,
  value,
  onChange,
  onClose,
}: DateFieldProps & { onClose: () => void }): ReactNode {
  const colors = useColors();
  const [date, setDate] = useState(() => toPickerDate(value));
  const day = fromPickerDate(date);

  function confirmDay(): void {
    onClose();
    onChange(day);
  }

  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={<Button label={`Use ${formatLocalDate(day)}`} onPress={confirmDay} />}
    >
      <Column align="center">
        <DateTimePicker
          mode="date"
          display="inline"
          value={date}
          onValueChange={(_event, changedDate) => setDate(changedDate)}
          accentColor={colors.accent}
          themeVariant={colors === DARK_COLORS ? 'dark' : 'light'}
        />
      </Column>
    </Sheet>
  );
}

/** Opens the system's date picker. */
export function DateField(props: DateFieldProps): ReactNode {
  const { label, value, onChange } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openAndroidDialog(): void {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toPickerDate(value),
      onValueChange: (_event, date) => onChange(fromPickerDate(date)),
    });
  }

  return (
    <>
      <PickerField
        label={label}
        text={isLocalDate(value) ? formatLocalDate(value) : undefined}
        placeholder="Choose a day"
        icon={CalendarDays}
        onPress={Platform.OS === 'android' ? openAndroidDialog : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CalendarSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
