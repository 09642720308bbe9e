import type { Issue } from '@fti/domain/rows/stock';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';

export function CorrectButton({ issue }: { issue: Issue }): ReactNode {
  return (
    <Button
      label={issue.property_id === null ? 'Add property or correct' : 'Correct'}
      icon={Pencil}
      onPress={() => router.push(`/issues/correct?issue=${issue.id}`)}
    />
  );
}
