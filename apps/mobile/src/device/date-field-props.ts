import type { LocalDate } from '@fti/domain/reports/period';

export interface DateFieldProps {
  label: string;
  /** Empty until a day is chosen. */
  value: LocalDate;
  onChange: (value: LocalDate) => void;
}
