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

/** Returns the row's two lines, for example "Already on job 7: 2 parts" and "2 × Elbow, 1 × Tee". */
function summarizeParts(
  jobNumber: string,
  { parts, query }: InstalledPartsResult,
): { title: string; subtitle: string } {
  const products = groupByKey(parts, (part) => part.product_id);
  if (products.length === 0) {
    const subtitle = query.data ? 'No parts on it yet' : 'No parts from you yet';
    return { title: `Job ${jobNumber}`, subtitle };
  }
  return {
    title: `Job ${jobNumber} already has ${formatCount(products.length, 'part')}`,
    subtitle: products
      .map((group) => `${formatQuantity(sumQuantities(group.map(({ qty }) => qty)))} × ${group[0].name}`)
      .join(', '),
  };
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
          {...summarizeParts(jobNumber, result)}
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
