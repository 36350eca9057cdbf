import { getZonedTime } from '@constancia/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import type { Simulator } from '../fakes/simulator';
import { BUSINESS_TIME_ZONE } from '../seed/business-time';
import { PanelIcon } from './PanelIcon';

const SCREEN_SIZE = { width: 390, height: 844 };
const PHONE_FRAME_SIZE = { width: 410, height: 864 };
const WINDOW_MARGIN = 16;
const MIN_SCALE = 0.6;
const CLOCK_INTERVAL_MS = 5000;

function StatusBar({ simulator }: { simulator: Simulator }): ReactElement {
  const { isOffline, clockOffsetMs } = useStore(simulator.deviceSettings);
  const [timeMs, setTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  const { hour, minute } = getZonedTime(timeMs + clockOffsetMs, BUSINESS_TIME_ZONE);
  return (
    <div className="dev-status-bar" aria-hidden>
      <span>{`${hour}:${String(minute).padStart(2, '0')}`}</span>
      <PanelIcon name={isOffline ? 'airplane' : 'cellular'} />
      {!isOffline && <PanelIcon name="wifi" size={17} />}
      <PanelIcon name="battery-full" size={23} />
    </div>
  );
}

interface PhoneFrameProps {
  simulator: Simulator | undefined;
  onLoad: (simulator: Simulator | undefined) => void;
}

/** Runs the app in an iframe, so that its window size, sheets and dialogs are a phone's. */
export function PhoneFrame({ simulator, onLoad }: PhoneFrameProps): ReactElement {
  const availableHeight = useWindowDimensions().height - 2 * WINDOW_MARGIN;
  const scale = Math.max(MIN_SCALE, Math.min(1, availableHeight / PHONE_FRAME_SIZE.height));
  return (
    <main
      style={{ width: PHONE_FRAME_SIZE.width * scale, height: PHONE_FRAME_SIZE.height * scale }}
    >
      <div className="dev-phone" style={{ ...PHONE_FRAME_SIZE, transform: `scale(${scale})` }}>
        <iframe
          title="Constancia"
          src="/?framed"
          {...SCREEN_SIZE}
          onLoad={({ currentTarget }) => onLoad(currentTarget.contentWindow?.simulator)}
        />
        {simulator && <StatusBar simulator={simulator} />}
        <div className="dev-home-indicator" />
      </div>
    </main>
  );
}
