import type { BodyOf } from '@heartnote/domain/contracts/endpoint';
import { putOnTeam, type TeamMember } from '@heartnote/domain/contracts/team';
import { formatPhone } from '@heartnote/domain/phone';
import { type ReactElement, useState } from 'react';
import { Controller } from 'react-hook-form';
import { ROLE_NAMES } from '@/components/account/PersonCard';
import { ChangeSheet } from '@/components/layout/ChangeSheet';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { usePutOnTeam, useRemoveFromTeam } from '@/hooks/useTeam';

type NewMember = BodyOf<typeof putOnTeam>;
type TeamRole = NewMember['role'];

function RoleChoice({
  value,
  onChange,
}: {
  value: TeamRole;
  onChange: (role: TeamRole) => void;
}): ReactElement {
  return (
    <ChipGroup
      label="Role"
      options={['staff', 'manager']}
      labelOf={(role) => ROLE_NAMES[role]}
      chosen={value}
      onChoose={onChange}
    />
  );
}

export function AddMemberSheet({ onClose }: { onClose: () => void }): ReactElement {
  const add = usePutOnTeam({ inline: true, onDone: onClose });
  const { control, submit, generalError } = useCheckedForm<NewMember, NewMember>(
    putOnTeam.body,
    { name: '', phone: '', role: 'staff' },
    add,
  );
  return (
    <ChangeSheet
      title="Add to the team"
      detail="They get their role when they sign in with this number."
      action={{ label: 'Add', onPress: submit }}
      change={{ ...add, error: generalError }}
      onClose={onClose}
    >
      <FormField control={control} name="name" label="Name" autoCapitalize="words" />
      <FormField
        control={control}
        name="phone"
        label="Phone number"
        hint="With the country code"
        inputMode="tel"
      />
      <Controller
        control={control}
        name="role"
        render={({ field }) => <RoleChoice value={field.value} onChange={field.onChange} />}
      />
    </ChangeSheet>
  );
}

export function MemberSheet({ member, onClose }: { member: TeamMember; onClose: () => void }): ReactElement {
  const [role, setRole] = useState<TeamRole>(member.role === 'manager' ? 'manager' : 'staff');
  const [isRemoving, setRemoving] = useState(false);
  const save = usePutOnTeam({ inline: true, onDone: onClose });
  const remove = useRemoveFromTeam({ inline: true, onDone: onClose });

  if (isRemoving) {
    return (
      <ChangeSheet
        title={`Remove ${member.name}?`}
        detail="Their future shifts are deleted and their swap offers cancelled. Their time records stay."
        action={{ label: 'Remove', look: 'danger', onPress: () => remove.run(member.id) }}
        change={remove}
        onClose={onClose}
      />
    );
  }
  return (
    <ChangeSheet
      title={member.name}
      detail={formatPhone(member.phone)}
      action={{ label: 'Save', onPress: () => save.run({ ...member, role }) }}
      change={save}
      onClose={onClose}
    >
      <RoleChoice value={role} onChange={setRole} />
      <Button small look="dangerTinted" label="Remove from the team" onPress={() => setRemoving(true)} />
    </ChangeSheet>
  );
}
