import { DAY, HOUR, MINUTE } from '@heartnote/domain/durations';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Callout } from '@/components/ui/Callout';
import { ChipGroup } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { inBackground } from '@/services/faults';
import { beginSession, signOut } from '@/services/session';
import { useAccount, useUser } from '@/stores/account';
import { TEST_LOGINS } from '../testLogins';
import { moveTime, callDev } from './devServer';
import { type Simulation, useSimulation } from './simulation';

const LOGINS = new Map(
  Object.values(TEST_LOGINS).map(({ phone, name, title }) => [phone, `${title}: ${name.split(' ')[0]}`]),
);
const JUMPS: Record<string, number> = {
  '+5 min': 5 * MINUTE,
  '+1 h': HOUR,
  '+13 h': 13 * HOUR,
  '+1 day': DAY,
};

async function logInAs(phone: string): Promise<void> {
  if (useAccount.getState().user) await signOut();
  await beginSession(await callDev('POST /dev/login', { body: { phone } }));
}

function Setting<Key extends 'place' | 'locationAnswer' | 'biometrics'>(props: {
  name: Key;
  label: string;
  choices: Record<Simulation[Key], string>;
}): ReactElement {
  const { name, label, choices } = props;
  return (
    <ChipGroup
      label={label}
      options={Object.keys(choices) as Simulation[Key][]}
      labelOf={(choice) => choices[choice]}
      chosen={useSimulation((simulation) => simulation[name])}
      onChoose={(choice) => useSimulation.setState({ [name]: choice })}
    />
  );
}

export function DevSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [lastSms, setLastSms] = useState<string>();
  useEffect(
    () =>
      inBackground(
        callDev('GET /dev/sms', { query: {} }).then(
          ({ code, phone }) => code && setLastSms(`${code}, sent to ${phone}`),
        ),
      ),
    [],
  );

  return (
    <Sheet title="Dev control" onClose={onClose}>
      {lastSms && <Callout tone="good" icon="chatbox-outline" title="Last SMS code" detail={lastSms} />}
      <ChipGroup
        label="Sign in as"
        options={[...LOGINS.keys()]}
        labelOf={(phone) => LOGINS.get(phone) ?? phone}
        chosen={useUser()?.phone}
        onChoose={(phone) => {
          onClose();
          inBackground(logInAs(phone));
        }}
      />
      <ChipGroup
        label="Move time on"
        options={Object.keys(JUMPS)}
        chosen={undefined}
        onChoose={(jump) => inBackground(moveTime(JUMPS[jump] ?? 0))}
      />
      {Platform.OS === 'web' && (
        <>
          <Setting
            name="place"
            label="This device is"
            choices={{ store: 'At the store', away: '500 m away', weakSignal: 'On a weak signal' }}
          />
          <Setting
            name="locationAnswer"
            label="Location is allowed"
            choices={{ always: 'Always', whileUsing: 'While in use', never: 'Never' }}
          />
          <Setting
            name="biometrics"
            label="Biometrics"
            choices={{ work: 'Work', cancelled: 'Are cancelled', changed: 'Have changed' }}
          />
        </>
      )}
    </Sheet>
  );
}
