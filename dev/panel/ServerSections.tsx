import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/time';

import { bundledTown } from '../../bundled-town';
import { LOGINS, TEST_PASSWORD } from '../seed/logins';
import { ActionButton, Section, Toggle } from './Controls';
import type { SectionProps } from './section-props';

const CLOCK_STEPS = [
  { label: '+30 s', durationMs: 30 * SECOND_MS },
  { label: '+1 min', durationMs: MINUTE_MS },
  { label: '+5 min', durationMs: 5 * MINUTE_MS },
  { label: '+1 h', durationMs: HOUR_MS },
];

export function LoginSection({ phone }: SectionProps) {
  const { session, signIn, signOut } = phone.stores.session.getState();
  const currentLogin = Object.values(LOGINS).find(({ email }) => email === session?.user.email);

  async function switchUser(email: string) {
    await signOut();
    await signIn(email, TEST_PASSWORD);
  }

  return (
    <Section title="Sign in as">
      <div className="panel-buttons">
        {Object.values(LOGINS).map((login) => (
          <ActionButton
            key={login.email}
            label={login.displayName}
            isPrimary={login === currentLogin}
            onPress={() => switchUser(login.email)}
          />
        ))}
      </div>
      <p>
        {currentLogin?.description ?? 'Alex walks, Sam watches Alex, and Morgan edits the map'}.
      </p>
    </Section>
  );
}

export function ClockSection({ phone, control, sandbox }: SectionProps) {
  const { name, timeZone } = bundledTown.config;

  function advanceClock(durationMs: number) {
    phone.setClockOffset(sandbox.clockOffsetMs + durationMs);
    return control.advanceClock(durationMs);
  }

  return (
    <Section title="Clock">
      <p>
        <time>{format(new TZDate(phone.device.clock.now(), timeZone), 'EEE HH:mm:ss')}</time> in{' '}
        {name}
      </p>
      <div className="panel-buttons">
        {CLOCK_STEPS.map(({ label, durationMs }) => (
          <ActionButton key={label} label={label} onPress={() => advanceClock(durationMs)} />
        ))}
      </div>
    </Section>
  );
}

export function PushSection({ phone, control, sandbox }: SectionProps) {
  async function setCanReceivePush(canReceivePush: boolean) {
    await phone.updateSettings({ canReceivePush });
    const pushHandle = await phone.device.pushChannel.register();
    await phone.stores.session.getState().updateSettings({ pushHandle });
  }

  return (
    <Section title="Push">
      <Toggle
        label="This phone receives pushes"
        isOn={phone.getSettings().canReceivePush}
        onChange={setCanReceivePush}
      />
      <Toggle
        label="Fail every push"
        isOn={sandbox.isPushFailing}
        onChange={(isPushFailing) => control.setFailures({ isPushFailing })}
      />
    </Section>
  );
}
