import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FilterChip, FilterChipRow } from '@/ui/filter-chip';

/** Says that a link narrowed the list under it, and clears the route parameter `param` that did. */
export function RouteFilterChip({ param, value }: { param: string; value: string }): ReactNode {
  return (
    <FilterChipRow wrap>
      <FilterChip label="Filter" value={value} onClear={() => router.setParams({ [param]: undefined })} />
    </FilterChipRow>
  );
}
