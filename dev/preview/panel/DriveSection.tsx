import {useState, type ReactElement} from 'react';
import {EVENT_TYPES} from '../../../src/domain/drive/drive';
import {SAMPLE_ROUTE} from '../../simulation/sampleRoute';
import type {PreviewPhone} from '../phone/PreviewPhone';
import {REFERENCE_DATA_PATH, type ReferenceData} from '../referenceData';
import {ActionButton, Section, Select} from './controls';

const PLAYBACK_RATES = [1, 5, 20, 50, 100];
const CRUISE_SPEEDS_KMH = [0, 20, 40, 60];

const ORIENTATIONS = {
  flat: {yawDeg: 0, pitchDeg: 0, rollDeg: 0},
  upright: {yawDeg: 0, pitchDeg: 80, rollDeg: 0},
  pocket: {yawDeg: 125, pitchDeg: -35, rollDeg: 70},
  'face down': {yawDeg: 200, pitchDeg: 0, rollDeg: 180},
};

function describeState({player, simulator}: PreviewPhone): string {
  if (player.pendingEvents.length > 0) {
    return 'The event waits until the dashcam has 15 s of video.';
  }
  if (player.isRecording && !player.isPlaying && simulator.isParked) {
    return 'Parked. Play a route, or press Stop on the phone for the result.';
  }
  return `${simulator.speedKmh.toFixed(0)} km/h. Playing starts a Pocket drive unless a drive is running.`;
}

export function DriveSection({
  phone,
  referenceData,
}: {
  phone: PreviewPhone;
  referenceData: ReferenceData;
}): ReactElement {
  const {player, simulator} = phone;
  const routes = [
    {name: 'Urasoe to Ginowan, 5 km', waypoints: SAMPLE_ROUTE},
    ...referenceData.routes,
  ];
  const [routeName, setRouteName] = useState(routes[0].name);
  const [driveName, setDriveName] = useState(referenceData.driveNames.at(0));
  const cannotPlay = player.isPlaying || phone.services.account.state.getState().phase !== 'ready';

  function selectRoute(name: string): void {
    setRouteName(name);
    player.selectRoute((routes.find(route => route.name === name) ?? routes[0]).waypoints);
  }

  async function replayDrive(name: string): Promise<void> {
    const response = await fetch(`${REFERENCE_DATA_PATH}/${encodeURIComponent(name)}`);
    await player.playRecording(await response.json());
  }

  return (
    <>
      <Section title="Drive" note={describeState(phone)}>
        <ActionButton
          label="Play route"
          isPrimary
          isDisabled={cannotPlay}
          onClick={() => player.playRoute()}
        />
        <Select
          label="Route"
          options={routes.map(route => route.name)}
          value={routeName}
          isDisabled={player.isRecording}
          onChange={selectRoute}
        />
        <Select
          label="Speed-up"
          options={PLAYBACK_RATES}
          value={player.playbackRate}
          onChange={rate => player.setPlaybackRate(rate)}
        />
        {driveName !== undefined && (
          <div className="controls">
            <ActionButton
              label="Replay recording"
              isDisabled={cannotPlay}
              onClick={() => replayDrive(driveName)}
            />
            <Select
              label="Recording"
              options={referenceData.driveNames}
              value={driveName}
              onChange={setDriveName}
            />
          </div>
        )}
      </Section>
      <Section title="Inject an event">
        {[...EVENT_TYPES, 'impact' as const].map(type => (
          <ActionButton key={type} label={type} onClick={() => player.inject(type)} />
        ))}
      </Section>
      <Section title="Cruise speed and phone orientation">
        {CRUISE_SPEEDS_KMH.map(speedKmh => (
          <ActionButton
            key={speedKmh}
            label={`${speedKmh} km/h`}
            onClick={() => simulator.setCruiseSpeed(speedKmh)}
          />
        ))}
        {Object.entries(ORIENTATIONS).map(([name, orientation]) => (
          <ActionButton
            key={name}
            label={name}
            onClick={() => simulator.rotatePhone(orientation)}
          />
        ))}
      </Section>
    </>
  );
}
