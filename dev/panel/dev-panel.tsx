import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Stores } from '@/client/stores';
import { BACKEND_OPTIONS, backendCommandSchema, type BackendCommand } from '@/dev/backend-commands';
import type { FakePhone } from '@/dev/fakes/fake-phone';
import { PHONE_OUTCOME_OPTIONS } from '@/dev/fakes/phone-outcomes';
import { SCENARIO_CITY } from '@/dev/scenario-names';
import { computeDestination } from '@/domain/geo/position';
import { SECOND_MS } from '@/domain/time';

import { launchFromNotification, outcomeStore } from './persisted-state';
import { Selectors } from './selectors';
import { useBackendControls } from './use-backend-controls';

const STRIKE_DISTANCES_KM = [1, 8, 25];
const PHONE_MOVE_KM = 60;
/** Away from the scenario's storm. */
const BEARING_DEG = 70;
const WARNING_KINDS = [
  { label: 'Tornado', event: 'Tornado Warning', damageThreat: 'base' },
  { label: 'Emergency', event: 'Tornado Warning', damageThreat: 'catastrophic' },
  { label: 'Thunderstorm', event: 'Severe Thunderstorm Warning', damageThreat: 'base' },
] as const;

/** Shown beside the app in a wide window. */
export function DevPanel({ phone, stores }: { phone: FakePhone; stores: Stores }): ReactElement {
  const { selectedValues, sentPushes, sendCommand } = useBackendControls();
  const outcomes = useStore(outcomeStore);
  const outgoingUrls = useStore(phone.outgoingUrls);
  const home = useStore(stores.homeStore, (state) => state.home) ?? SCENARIO_CITY;

  async function runCommand(command: BackendCommand): Promise<void> {
    await sendCommand(command);
    // The app keeps its strikes and caches its requests, so it would show the change only minutes later.
    if (command.name === 'scenario') location.reload();
    else if (command.name !== 'network') setTimeout(() => void stores.queryClient.resetQueries(), SECOND_MS);
  }

  function emitStrike(distanceKm: number): void {
    void sendCommand({
      name: 'emit-strike',
      position: computeDestination(home, distanceKm, BEARING_DEG),
    });
  }

  return (
    <>
      <h2>Backend</h2>
      <Selectors
        options={BACKEND_OPTIONS}
        selectedValues={selectedValues}
        onSelect={(name, value) => void runCommand(backendCommandSchema.parse({ name, value }))}
      />
      <h2>Phone</h2>
      <Selectors
        options={PHONE_OUTCOME_OPTIONS}
        selectedValues={outcomes}
        onSelect={(name, value) => outcomeStore.setState({ [name]: value })}
      />
      <button
        onClick={() =>
          void phone.services.backgroundLocation.movePhone(
            computeDestination(home, PHONE_MOVE_KM, BEARING_DEG),
          )
        }
      >
        Move the phone away from home
      </button>
      <h2>Emit a strike</h2>
      {STRIKE_DISTANCES_KM.map((distanceKm) => (
        <button key={distanceKm} onClick={() => emitStrike(distanceKm)}>
          {distanceKm} km away
        </button>
      ))}
      <h2>Issue a warning for home</h2>
      {WARNING_KINDS.map(({ label, ...kind }) => (
        <button
          key={label}
          onClick={() => void runCommand({ name: 'issue-warning', position: home, ...kind })}
        >
          {label}
        </button>
      ))}
      <button onClick={() => void runCommand({ name: 'clear-warnings' })}>Clear</button>
      {sentPushes.length > 0 && <h2>Notifications</h2>}
      {sentPushes.map(({ title, body, data }, index) => (
        <button key={index} data-testid="notification" onClick={() => launchFromNotification(data)}>
          <b>{title}</b> {body}
        </button>
      ))}
      {outgoingUrls.length > 0 && <h2>Shared or opened</h2>}
      {outgoingUrls.map((url, index) => (
        <p key={index}>
          <a data-testid="outgoing-url" href={url} target="_blank" rel="noreferrer">
            {url}
          </a>
        </p>
      ))}
    </>
  );
}
