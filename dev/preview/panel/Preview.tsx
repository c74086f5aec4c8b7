import {useEffect, useReducer, useState, type ReactElement} from 'react';
import {linkTestFamily} from '../../seed/testLogins';
import type {PreviewPhone} from '../phone/PreviewPhone';
import type {ReferenceData} from '../referenceData';
import {ActionButton, Section, Select} from './controls';
import {DeviceSection} from './DeviceSection';
import {DriveSection} from './DriveSection';
import {OutputSection} from './OutputSection';
import {PhoneFrame} from './PhoneFrame';

const REFRESH_INTERVAL_MS = 250;

type Role = 'driver' | 'watcher';

const getPhase = (phone?: PreviewPhone): string | undefined =>
  phone?.services.account.state.getState().phase;

export function Preview({referenceData}: {referenceData: ReferenceData}): ReactElement {
  const [phones, setPhones] = useState<Partial<Record<Role, PreviewPhone>>>({});
  const [roles, setRoles] = useState<Role[]>(['driver']);
  const [controlledRole, setControlledRole] = useState<Role>('driver');
  const {driver, watcher} = phones;
  const phone = phones[controlledRole];

  // The fakes are plain objects, so the panel polls them.
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  async function signInAsTestWatcher(): Promise<void> {
    if (driver && watcher) {
      await watcher.signInAsTestLogin('watcher');
      await linkTestFamily(driver.services, watcher.services);
    }
  }

  return (
    <main>
      {roles.map(role => (
        <PhoneFrame
          key={role}
          title={`${role} phone`}
          phone={phones[role]}
          onLoad={loadedPhone => setPhones(others => ({...others, [role]: loadedPhone}))}
        />
      ))}
      <aside>
        <h1>Yonna Drive preview</h1>
        <Section title="Test logins" note="Or press the sign-in button on the phone.">
          <ActionButton
            label="Sign in as a driver with history"
            isPrimary
            isDisabled={getPhase(driver) !== 'signedOut'}
            onClick={() => driver?.signInAsTestLogin('driver')}
          />
          {roles.includes('watcher') ? (
            <>
              <ActionButton
                label="Sign in as the driver's watcher"
                isDisabled={getPhase(driver) !== 'ready' || getPhase(watcher) !== 'signedOut'}
                onClick={signInAsTestWatcher}
              />
              <Select
                label="Controls act on"
                options={roles}
                value={controlledRole}
                onChange={setControlledRole}
              />
            </>
          ) : (
            <ActionButton
              label="Add a second phone"
              onClick={() => setRoles(['driver', 'watcher'])}
            />
          )}
        </Section>
        {phone && (
          <div key={controlledRole} className="sections">
            <DriveSection phone={phone} referenceData={referenceData} />
            <DeviceSection phone={phone} />
            <OutputSection device={phone.device} />
          </div>
        )}
      </aside>
    </main>
  );
}
