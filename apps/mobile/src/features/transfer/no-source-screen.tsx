import { compareText } from '@fti/domain/primitives/text';
import type { Location } from '@fti/domain/rows/locations';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { navigateBack } from '@/ui/navigation';
import { RowGroup, Section } from '@/ui/panel';
import { Screen } from '@/ui/screen';

/** Explains who can transfer into `destination` when it is the member's only location. */
export function NoSourceScreen({ destination }: { destination: Location }): ReactNode {
  const managers = useSnapshot()
    .listRows('members')
    .filter((member) => member.active && member.role === 'manager')
    .sort((left, right) => compareText(left.display_name, right.display_name));
  return (
    <Screen
      title="Transfer"
      subtitle={`To ${destination.name}`}
      footer={<Button label="Go back" onPress={navigateBack} />}
    >
      <EmptyState
        icon={Users}
        title="The sender records a transfer"
        message={`${destination.name} is your only location, so you have nowhere to take parts from. They appear here as soon as the sender's transfer syncs.`}
      />
      <Section title="Who can send parts">
        <RowGroup>
          {managers.map(({ id, display_name }) => (
            <ListRow key={id} icon={User} title={display_name} subtitle="Manager, from any location" />
          ))}
          {destination.accepts_drop_offs && (
            <ListRow icon={Users} title="Any technician" subtitle="From their own stock, as a drop-off" />
          )}
        </RowGroup>
      </Section>
    </Screen>
  );
}
