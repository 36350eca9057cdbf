import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { IconName } from '../../src/components/Icon';
import { pressNotification } from '../fakes/localNotifications';
import { systemEvents, type SystemEvent } from '../fakes/systemEvents';
import { PanelIcon } from './PanelIcon';

function describeEvent(event: SystemEvent): [icon: IconName, title: string, body: string] {
  switch (event.type) {
    case 'biometric_prompt':
      return ['finger-print', 'Fingerprint sensor', `Result: ${event.result.replace('_', ' ')}`];
    case 'notification':
      return ['notifications', event.notification.title, event.notification.body];
    case 'maps': {
      const { lat, lng } = event.destination;
      return ['map', 'Maps app', `A phone opens it at ${lat.toFixed(5)}, ${lng.toFixed(5)}.`];
    }
    case 'background_task':
      return ['cloud-upload', 'Background task', 'A phone runs it every 15 minutes at best.'];
    case 'app_settings':
    case 'location_settings':
      return ['settings', 'Phone permissions', 'Change Location or Camera in the dev panel.'];
    case 'scanner_inactive':
      return [
        'scan',
        'The ring typed into nothing',
        'Sign in as a courier, and tap the app first.',
      ];
    case 'camera_inactive':
      return ['camera', 'The simulated camera is off', 'Open Scan in camera mode first.'];
  }
}

/** Shows, for a moment, what a phone would show outside the app. */
export function SystemBanner(): ReactElement | null {
  const events = useStore(systemEvents, (state) => state.events);
  const [dismissedCount, setDismissedCount] = useState(0);
  const event = events.at(-1);
  if (!event || dismissedCount === events.length) return null;

  const [icon, title, body] = describeEvent(event);
  const dismissBanner = (): void => setDismissedCount(events.length);
  return (
    <button
      key={events.length}
      className="dev-ui dev-banner"
      data-testid="system-banner"
      disabled={event.type !== 'notification'}
      onAnimationEnd={dismissBanner}
      onClick={() => {
        if (event.type === 'notification') pressNotification(event.notification);
        dismissBanner();
      }}
    >
      <PanelIcon name={icon} size={26} />
      <span>
        <strong>{title}</strong>
        {body}
      </span>
    </button>
  );
}
