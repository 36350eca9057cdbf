import type { NotificationType } from '@constancia/domain';
import type { ReactElement } from 'react';
import type { Simulator } from '../fakes/simulator';
import { ControlGroup, SettingGroup } from './ControlGroup';
import { ReceiptSection } from './ReceiptSection';
import './panel.css';

const HOUR_MS = 3_600_000;
const PUSH_OPTIONS: [NotificationType, string][] = [
  ['assignment', 'Assignment'],
  ['priority_change', 'Priority change'],
  ['alert', 'Alert'],
];
const IDLE_OPTIONS: [minuteCount: number, string][] = [
  [13, '+13 min (warning)'],
  [15, '+15 min (lock)'],
];

interface DevPanelProps {
  simulator: Simulator;
  /** Called after a control whose result appears in the app at once. */
  onAction?: () => void;
}

export function DevPanel({ simulator, onAction }: DevPanelProps): ReactElement {
  return (
    // A press must not take the focus from the app's scanner field.
    <div className="dev-panel" onMouseDown={(event) => event.preventDefault()}>
      <ReceiptSection simulator={simulator} onAction={onAction} />
      <section className="dev-card">
        <h2>Phone</h2>
        <SettingGroup
          simulator={simulator}
          label="Network"
          setting="isOffline"
          options={[
            [false, 'Online'],
            [true, 'Offline'],
          ]}
        />
        <SettingGroup
          simulator={simulator}
          label="Location"
          setting="location"
          options={[
            ['at_address', 'At the address'],
            ['outside_zone', '500 m outside the zone'],
            ['weak', 'Weak'],
            ['none', 'No fix'],
            ['mocked', 'Mock app'],
            ['services_disabled', 'GPS off'],
            ['approximate', 'Approximate'],
            ['denied', 'Denied'],
            ['play_services_missing', 'No Play services'],
          ]}
        />
        <SettingGroup
          simulator={simulator}
          label="Biometrics"
          setting="biometricResult"
          options={[
            ['passed', 'Pass'],
            ['cancelled', 'Cancel'],
            ['failed', 'Fail'],
            ['unavailable', 'Not enrolled'],
          ]}
        />
        <SettingGroup
          simulator={simulator}
          label="Camera"
          setting="camera"
          options={[
            ['simulated', 'Simulated'],
            ['webcam', 'Webcam'],
            ['denied', 'Denied'],
          ]}
        />
        <SettingGroup
          simulator={simulator}
          label="Photos"
          setting="photoResult"
          options={[
            ['captured', 'Instant'],
            ['viewfinder', 'Android viewfinder'],
          ]}
        />
        <SettingGroup
          simulator={simulator}
          label="Map"
          setting="hasStreetMap"
          options={[
            [true, 'Streets'],
            [false, 'No tiles'],
          ]}
        />
        <SettingGroup
          simulator={simulator}
          label="Storage"
          setting="isStorageFull"
          options={[
            [false, 'Available'],
            [true, 'Full'],
          ]}
        />
        <SettingGroup
          simulator={simulator}
          label="Clock"
          setting="clockOffsetMs"
          options={[
            [0, 'Correct'],
            [2 * HOUR_MS, '2 h ahead'],
            [-72 * HOUR_MS, '3 days behind'],
          ]}
        />
      </section>
      <section className="dev-card" onClick={onAction}>
        <h2>Events</h2>
        <ControlGroup label="Fake push">
          {PUSH_OPTIONS.map(([type, label]) => (
            <button key={type} className="dev-chip" onClick={() => simulator.emitPush(type)}>
              {label}
            </button>
          ))}
        </ControlGroup>
        <ControlGroup label="Idle time">
          {IDLE_OPTIONS.map(([minuteCount, label]) => (
            <button
              key={label}
              className="dev-chip"
              onClick={() => simulator.advanceIdleTime(minuteCount * 60_000)}
            >
              {label}
            </button>
          ))}
        </ControlGroup>
        <ControlGroup label="Background">
          <button className="dev-chip" onClick={() => simulator.runBackgroundTask()}>
            Run background task
          </button>
        </ControlGroup>
      </section>
      <section className="dev-card">
        <h2>Ring scanner</h2>
        <SettingGroup
          simulator={simulator}
          label="Layout"
          setting="ringLayout"
          options={[
            ['us', 'US'],
            ['latinAmerica', 'Latin American'],
            ['spain', 'Spanish'],
          ]}
        />
        <SettingGroup
          simulator={simulator}
          label="Caps Lock"
          setting="isCapsLockOn"
          options={[
            [false, 'Off'],
            [true, 'On'],
          ]}
        />
        <SettingGroup
          simulator={simulator}
          label="Prefix"
          setting="hasSymbologyPrefix"
          options={[
            [false, 'None'],
            [true, 'Symbology'],
          ]}
        />
      </section>
    </div>
  );
}
