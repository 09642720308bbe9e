import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import type { ReactNode } from 'react';
import { useOwnJobs } from '@/data/hooks/use-own-jobs';
import { findOpenJob } from '@/data/queries/jobs';
import { Button } from '@/ui/button';

interface OpenJobButtonProps {
  propertyId: string | null;
  /** The form's job so far. */
  jobNumber: string | null;
  onSelect: (jobNumber: string) => void;
}

/** Offers the member's open job at `propertyId` to a form that has no job, so that a second trip's parts reach it. */
export function OpenJobButton({ propertyId, jobNumber, onSelect }: OpenJobButtonProps): ReactNode {
  const job = findOpenJob(useOwnJobs(), propertyId);
  if (!job || jobNumber) return null;
  return (
    <Button
      label={`Put it on job ${job.number}`}
      icon={BriefcaseBusiness}
      variant="secondary"
      shape="compact"
      onPress={() => onSelect(job.number)}
    />
  );
}
