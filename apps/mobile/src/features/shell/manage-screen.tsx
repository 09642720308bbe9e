import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { RowGroup, Section } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { useIsDesk } from '@/ui/theme';
import { MANAGE_SECTIONS, MANAGER_DESTINATIONS } from './manager-destinations';

export function ManageScreen(): ReactNode {
  const isDesk = useIsDesk();
  const sections = isDesk
    ? MANAGE_SECTIONS
    : [{ title: 'Every day', destinations: MANAGER_DESTINATIONS }, ...MANAGE_SECTIONS];
  const groups = sections.map(({ title, destinations }) => (
    <Section key={title} title={title} fill={isDesk}>
      <RowGroup>
        {destinations.map(({ label, href, icon }) => (
          <ListRow key={href} icon={icon} title={label} onPress={() => router.push(href)} />
        ))}
      </RowGroup>
    </Section>
  ));
  return (
    <Screen isTab isWide={isDesk} title="Manage">
      {isDesk ? (
        <Row gap="lg" align="flex-start">
          {groups}
        </Row>
      ) : (
        groups
      )}
    </Screen>
  );
}
