import { capitalizeText } from '@fti/domain/text';
import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useClient, useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { getMemberName } from '@/data/queries/members';
import { saveThemePreference } from '@/device/theme-preference';
import { Choice, type ChoiceOption } from '@/ui/choice';
import { DetailRow } from '@/ui/list-row';
import { RowGroup, Section } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { themePreferenceAtom, type ThemePreference } from '@/ui/theme';
import { RejectionsSection } from './rejections-section';
import { SignOutButton } from './sign-out-button';
import { SyncSection } from './sync-section';

const THEME_OPTIONS: ChoiceOption<ThemePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen(): ReactNode {
  const { session } = useClient();
  const snapshot = useSnapshot();
  const organization = useOrganization();
  const [theme, setTheme] = useAtom(themePreferenceAtom);
  const { memberId, role, isAdmin } = snapshot.actor;

  function changeTheme(preference: ThemePreference): void {
    setTheme(preference);
    saveThemePreference(preference).catch(console.error);
  }

  return (
    <Screen isTab title="Settings">
      <RejectionsSection />
      <SyncSection />
      <Section title="Profile">
        <RowGroup>
          <DetailRow label="Name" value={getMemberName(snapshot, memberId)} />
          <DetailRow label="Email" value={session.email} />
          <DetailRow label="Role" value={isAdmin ? 'Manager and admin' : capitalizeText(role)} />
          <DetailRow label="Organization" value={organization.name} />
        </RowGroup>
      </Section>
      <Section title="Appearance">
        <Choice label="Theme" options={THEME_OPTIONS} value={theme} onChange={changeTheme} />
      </Section>
      <SignOutButton />
    </Screen>
  );
}
