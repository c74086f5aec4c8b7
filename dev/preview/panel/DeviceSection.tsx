import type {ReactElement} from 'react';
import {LANGUAGES} from '../../../src/domain/language';
import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '../../../src/ports/PermissionGateway';
import type {PreviewPhone} from '../phone/PreviewPhone';
import {ActionButton, Checkbox, Section, Select} from './controls';

const PERMISSION_STATUSES: PermissionStatus[] = ['granted', 'denied', 'blocked', 'unavailable'];

interface Switch {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function listSwitches(phone: PreviewPhone): Switch[] {
  const {device, simulator} = phone;
  return [
    {
      label: 'Online',
      isChecked: device.network.isOnline,
      onChange: isOnline => phone.setOnline(isOnline),
    },
    {
      label: 'GPS',
      isChecked: simulator.isGpsAvailable,
      onChange: isOn => (simulator.isGpsAvailable = isOn),
    },
    {
      label: 'Motion sensor',
      isChecked: simulator.isMotionAvailable,
      onChange: isOn => (simulator.isMotionAvailable = isOn),
    },
    {
      label: 'Voices installed',
      isChecked: device.speech.installedLanguages.length > 0,
      onChange: isOn => (device.speech.installedLanguages = isOn ? [...LANGUAGES] : []),
    },
    {
      label: 'In the foreground',
      isChecked: device.lifecycle.isInForeground(),
      onChange: isOn => device.lifecycle.setForeground(isOn),
    },
  ];
}

/** Changes a permission as a visit to the system settings does. */
function setPermission(
  {device}: PreviewPhone,
  name: PermissionName,
  status: PermissionStatus,
): void {
  device.permissionGateway.statuses[name] = status;
  device.lifecycle.setForeground(true);
}

export function DeviceSection({phone}: {phone: PreviewPhone}): ReactElement {
  const {device} = phone;
  return (
    <>
      <Section title="Phone">
        <ActionButton label="Restart the app" onClick={() => phone.restart()} />
        <ActionButton label="Fail the camera" onClick={() => device.videoRecorder.fail()} />
        <ActionButton label="Recover the camera" onClick={() => device.videoRecorder.recover()} />
        <Select
          label="System language"
          options={LANGUAGES}
          value={device.device.language}
          onChange={language => phone.setLanguage(language)}
        />
        {listSwitches(phone).map(props => (
          <Checkbox key={props.label} {...props} />
        ))}
      </Section>
      <Section
        title="Permissions"
        note="“denied” still prompts, and the prompt grants; “blocked” does not.">
        {PERMISSION_NAMES.map(name => (
          <Select
            key={name}
            label={name}
            options={
              name === 'location' ? [...PERMISSION_STATUSES, 'approximate'] : PERMISSION_STATUSES
            }
            value={device.permissionGateway.statuses[name]}
            onChange={status => setPermission(phone, name, status)}
          />
        ))}
      </Section>
    </>
  );
}
