import type { Timestamp } from '@fti/domain/primitives/time';
import { DateTime } from 'luxon';
import { useOrganization } from '@/data/hooks/use-client';

export type HistoryTimeFormatter = (timestamp: Timestamp, format?: Intl.DateTimeFormatOptions) => string;

/** For example "Jan 8, 3:05 PM". */
export const SHORT_TIME_FORMAT: Intl.DateTimeFormatOptions = {
  month: 'short',
  day: 'numeric',
  ...DateTime.TIME_SIMPLE,
};

/**
 * History is shown in the organization's time zone, like its date filters and downloads. The zone is named when it
 * differs from the device's.
 */
export function useHistoryTimeFormatter(): HistoryTimeFormatter {
  const { time_zone } = useOrganization();
  return (timestamp, format = DateTime.DATETIME_MED) => {
    const localTime = DateTime.fromISO(timestamp, { zone: time_zone });
    const isDeviceOffset = localTime.offset === localTime.toLocal().offset;
    return localTime.toLocaleString(
      isDeviceOffset || !format.hour ? format : { ...format, timeZoneName: 'short' },
    );
  };
}
