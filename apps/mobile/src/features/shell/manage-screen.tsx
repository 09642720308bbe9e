import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '@/ui/list-row';
import { RowGroup, Section } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { useIsDesk } from '@/ui/theme';
import { MANAGE_SECTIONS, MANAGER_DESTINATIONS } from './manager-destinations';

export function ManageScreen(): ReactNode {
  const sections = useIsDesk()
    ? MANAGE_SECTIONS
    : [{ title: 'Every day', destinations: MANAGER_DESTINATIONS }, ...MANAGE_SECTIONS];
  return (
    <Screen isTab title="Manage">
      {sections.map(({ title, destinations }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {destinations.map(({ label, href, icon }) => (
              <ListRow key={href} icon={icon} title={label} onPress={() => router.push(href)} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}
