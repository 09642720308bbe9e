import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { navigateHome } from './navigation';
import { Screen } from './screen';

/** For an address whose record does not exist or is not visible to this member. `subject` is a lower-case noun. */
export function MissingScreen({ subject }: { subject: string }): ReactNode {
  return (
    <Screen title="Not available" footer={<Button label="Go to Home" onPress={navigateHome} />}>
      <EmptyState
        icon={SearchX}
        title={`This ${subject} is not available`}
        message="It may have been removed, or you may not have access to it."
      />
    </Screen>
  );
}
