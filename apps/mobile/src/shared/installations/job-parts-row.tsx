import { groupByKey } from '@fti/domain/primitives/group-by-key';
import { formatQuantity, sumQuantities } from '@fti/domain/primitives/quantity';
import { formatCount } from '@fti/domain/primitives/text';
import { router } from 'expo-router';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useInstalledParts, type InstalledPartsResult } from '@/data/hooks/use-installed-parts';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/panel';
import { Sheet } from '@/ui/sheet';
import { InstalledPartList } from './installed-part-list';

/** For example "2 parts so far: 2 × Elbow, 1 × Tee". */
function summarizeParts({ parts, query }: InstalledPartsResult): string {
  const descriptions = groupByKey(parts, (part) => part.product_id).map(
    (group) => `${formatQuantity(sumQuantities(group.map(({ qty }) => qty)))} × ${group[0].name}`,
  );
  if (descriptions.length === 0) return query.data ? 'No parts on it yet' : 'No parts from you yet';
  return `${formatCount(descriptions.length, 'part')} so far: ${descriptions.join(', ')}`;
}

/** Shows what is already on a job. Its height does not depend on the reply, so nothing moves under a thumb. */
export function JobPartsRow({
  jobNumber,
  propertyId,
}: {
  jobNumber: string;
  propertyId: string | undefined;
}): ReactNode {
  const result = useInstalledParts({ job_number: jobNumber });
  const [isOpen, setIsOpen] = useState(false);

  function openProperty(): void {
    setIsOpen(false);
    router.push(`/properties/${propertyId}`);
  }

  const footer = propertyId !== undefined && (
    <Button label="All parts at this property" icon={MapPin} variant="secondary" onPress={openProperty} />
  );
  return (
    <>
      <RowGroup>
        <ListRow
          hasShortSubtitle
          icon={BriefcaseBusiness}
          title={`Job ${jobNumber}`}
          subtitle={summarizeParts(result)}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <Sheet title={`On job ${jobNumber}`} layout="fill" footer={footer} onClose={() => setIsOpen(false)}>
          <InstalledPartList
            result={result}
            sharedFact="job"
            empty={
              <EmptyState
                icon={BriefcaseBusiness}
                title="No parts yet"
                message="What you issue to this job appears here."
              />
            }
          />
        </Sheet>
      )}
    </>
  );
}
