import { describeAccess } from '@fti/domain/accounts/members';
import { router } from 'expo-router';
import { useAtom } from 'jotai';
import Boxes from 'lucide-react-native/icons/boxes';
import Plug from 'lucide-react-native/icons/plug';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import Van from 'lucide-react-native/icons/van';
import type { ReactNode } from 'react';
import { useClient, useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { getMemberName } from '@/data/queries/members';
import { saveThemePreference } from '@/device/theme-preference';
import { Choice, type ChoiceOption } from '@/ui/choice';
import { DetailRow, ListRow } from '@/ui/list-row';
import { RowGroup, Section } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { themePreferenceAtom, type ThemePreference } from '@/ui/theme';
import { RejectionsSection } from './rejections-section';
import { ReminderSection } from './reminder-section';
import { ServerSection } from './server-section';
import { SignOutButton } from './sign-out-button';
import { SyncSection } from './sync-section';

const THEME_OPTIONS: ChoiceOption<ThemePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen(): ReactNode {
  const { session, platform } = useClient();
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
      {isAdmin && <ServerSection />}
      {isAdmin && (
        <Section title="Admin">
          <RowGroup>
            <ListRow icon={Van} title="Locations" onPress={() => router.push('/admin/locations')} />
            <ListRow icon={Boxes} title="Bins" onPress={() => router.push('/admin/bins')} />
            <ListRow icon={Users} title="Members" onPress={() => router.push('/admin/members')} />
            <ListRow icon={Smartphone} title="Phone app" onPress={() => router.push('/admin/phone-app')} />
            <ListRow icon={Plug} title="Integrations" onPress={() => router.push('/admin/integrations')} />
          </RowGroup>
        </Section>
      )}
      <Section title="Profile">
        <RowGroup>
          <DetailRow label="Name" value={getMemberName(snapshot, memberId)} />
          <DetailRow isCode label="Email" value={session.email} />
          <DetailRow label="Role" value={describeAccess({ role, is_admin: isAdmin })} />
          <DetailRow label="Organization" value={organization.name} />
          <DetailRow label="App version" value={platform.appVersion} />
        </RowGroup>
      </Section>
      <ReminderSection />
      <Section title="Appearance">
        <Choice label="Theme" options={THEME_OPTIONS} value={theme} onChange={changeTheme} />
      </Section>
      <SignOutButton />
    </Screen>
  );
}
