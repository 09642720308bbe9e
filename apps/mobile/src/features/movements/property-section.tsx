import { getCurrentRow } from '@fti/domain/rows/current-row';
import { POINTS_PER_ISSUE } from '@fti/domain/score/penalties';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import { RowGroup, Section } from '@/ui/panel';

interface PropertySectionProps {
  propertyId: string | null;
  onPress?: () => void;
}

/** An issue's property, or what the lack of one costs. */
export function PropertySection({ propertyId, onPress }: PropertySectionProps): ReactNode {
  const property = getCurrentRow(useSnapshot(), 'properties', propertyId ?? '');
  return (
    <Section title="Property">
      <RowGroup>
        <ListRow
          icon={MapPin}
          title={property?.label ?? (onPress ? 'Add a property' : 'No property')}
          subtitle={property?.address_text}
          onPress={onPress}
        >
          {!property && <Badge label={`Costs ${POINTS_PER_ISSUE} points until added`} tone="warning" />}
        </ListRow>
      </RowGroup>
    </Section>
  );
}
