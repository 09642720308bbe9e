import { NO_ORGANIZATION_MESSAGE } from '@fti/domain/wire/session';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { EntryScreen } from '@/ui/entry-screen';
import { Text } from '@/ui/text';

export function UnlinkedScreen({ onUseAnotherAccount }: { onUseAnotherAccount: () => void }): ReactNode {
  return (
    <EntryScreen title={NO_ORGANIZATION_MESSAGE}>
      <Text color="muted">Ask your admin to invite you.</Text>
      <Button label="Use another account" variant="secondary" onPress={onUseAnotherAccount} />
    </EntryScreen>
  );
}
