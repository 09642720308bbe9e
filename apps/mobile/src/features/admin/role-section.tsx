import type { MemberAccess } from '@fti/domain/accounts/members';
import { createLookup } from '@fti/domain/primitives/lookup';
import { capitalizeText } from '@fti/domain/primitives/text';
import { ROLES, type Role } from '@fti/domain/rows/organization';
import type { ReactNode } from 'react';
import { CheckboxRow } from '@/ui/checkbox-row';
import { Choice } from '@/ui/choice';
import { RowGroup, Section } from '@/ui/panel';
import { Text } from '@/ui/text';

const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: capitalizeText(role) }));

const describeRole = createLookup<Role, string>(
  {
    technician: 'Sees and moves stock in assigned locations only.',
    manager: 'Sees every location, approves orders, and maintains parts and bins.',
  },
  'Update the app to see this role.',
);

export function RoleSection({
  access: { role, is_admin },
  onChange,
}: {
  access: MemberAccess;
  onChange: (access: MemberAccess) => void;
}): ReactNode {
  return (
    <Section title="Role">
      <Choice
        label="Role"
        options={ROLE_OPTIONS}
        value={role}
        onChange={(newRole) => onChange({ role: newRole, is_admin: is_admin && newRole === 'manager' })}
      />
      <Text variant="detail" color="muted">
        {describeRole(role)}
      </Text>
      {role === 'manager' && (
        <RowGroup>
          <CheckboxRow
            title="Admin"
            subtitle="Also invites members and creates locations"
            isChecked={is_admin}
            onChange={(isChecked) => onChange({ role, is_admin: isChecked })}
          />
        </RowGroup>
      )}
    </Section>
  );
}
