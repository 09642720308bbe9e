import { buildPeriodPresets, type PeriodPresets } from '@fti/domain/reports/period-presets';
import { useClient, useOrganization } from '@/data/hooks/use-client';

export function usePeriodPresets(): PeriodPresets {
  const { clock } = useClient().replica;
  return buildPeriodPresets(clock.getTimestamp(), useOrganization().time_zone);
}
