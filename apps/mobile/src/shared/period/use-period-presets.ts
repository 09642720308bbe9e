import { buildPeriodPresets, type PeriodPresets } from '@fti/domain/reports/period-presets';
import { useOrganization } from '@/data/hooks/use-client';
import { useNow } from '@/data/hooks/use-now';

export function usePeriodPresets(): PeriodPresets {
  return buildPeriodPresets(useNow(), useOrganization().time_zone);
}
