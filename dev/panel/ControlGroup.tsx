import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import type { DeviceSettings } from '../fakes/deviceSettings';
import type { Simulator } from '../fakes/simulator';

export function ControlGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <div className="dev-group" role="group" aria-label={label}>
      <span className="dev-group-label">{label}</span>
      <div className="dev-chips">{children}</div>
    </div>
  );
}

interface SettingGroupProps<Key extends keyof DeviceSettings> {
  simulator: Simulator;
  label: string;
  setting: Key;
  options: [value: DeviceSettings[Key], label: string][];
}

export function SettingGroup<Key extends keyof DeviceSettings>({
  simulator: { deviceSettings },
  label,
  setting,
  options,
}: SettingGroupProps<Key>): ReactElement {
  const currentValue = useStore(deviceSettings, (settings) => settings[setting]);
  return (
    <ControlGroup label={label}>
      {options.map(([value, optionLabel], index) => (
        <button
          key={optionLabel}
          className={index === 0 ? 'dev-chip' : 'dev-chip dev-chip-override'}
          aria-pressed={value === currentValue}
          onClick={() => deviceSettings.setState({ [setting]: value })}
        >
          {optionLabel}
        </button>
      ))}
    </ControlGroup>
  );
}
