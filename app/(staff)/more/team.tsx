import type { TeamMember } from '@heartnote/domain/contracts/team';
import { formatPhone } from '@heartnote/domain/phone';
import { type ReactElement, useState } from 'react';
import { Loaded } from '@/components/layout/Loaded';
import { Page } from '@/components/layout/Page';
import { Scroll } from '@/components/layout/Scroll';
import { AddMemberSheet, MemberSheet } from '@/components/team/MemberSheets';
import { Button } from '@/components/ui/Button';
import { Initials } from '@/components/ui/Initials';
import { MenuGroup, MenuLink } from '@/components/ui/Menu';
import { useTeam } from '@/hooks/useTeam';

export default function Team(): ReactElement {
  const team = useTeam();
  const [sheet, setSheet] = useState<TeamMember | 'new'>();
  const close = (): void => setSheet(undefined);

  function group(caption: string, members: TeamMember[]): ReactElement | null {
    if (members.length === 0) return null;
    return (
      <MenuGroup caption={caption}>
        {members.map((member) => (
          <MenuLink
            key={member.id}
            lead={<Initials name={member.name} />}
            label={member.name}
            detail={formatPhone(member.phone)}
            onPress={() => setSheet(member)}
          />
        ))}
      </MenuGroup>
    );
  }

  return (
    <Page
      back
      title="Team"
      footer={<Button icon="person-add-outline" label="Add someone" onPress={() => setSheet('new')} />}
    >
      <Loaded read={team} bones="rows">
        {(members) => (
          <Scroll source={team}>
            {group(
              'Managers',
              members.filter(({ role }) => role === 'manager'),
            )}
            {group(
              'Staff',
              members.filter(({ role }) => role === 'staff'),
            )}
          </Scroll>
        )}
      </Loaded>
      {sheet &&
        (sheet === 'new' ? (
          <AddMemberSheet onClose={close} />
        ) : (
          <MemberSheet member={sheet} onClose={close} />
        ))}
    </Page>
  );
}
