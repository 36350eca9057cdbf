import type { IntegritySignal } from '../model/visit';

export const MAX_CLOCK_SKEW_SECONDS = 300;

export interface DeviceSignalInput {
  locationMocked?: boolean;
  capturedAt: string;
  deviceCapturedAt?: string;
  /** The device's clock when it sent this attempt, if it reported it. */
  deviceTime: string | null;
  serverTime: Date;
}

/** Returns the integrity signals that one upload shows by itself. */
export function computeDeviceSignals(input: DeviceSignalInput): IntegritySignal[] {
  const computeLeadSeconds = (time: string): number =>
    Math.round((Date.parse(time) - input.serverTime.getTime()) / 1000);
  // A capturedAt in the past is an ordinary late upload; only one in the future shows skew.
  const skewSeconds = [
    computeLeadSeconds(input.deviceCapturedAt ?? input.capturedAt) -
      computeLeadSeconds(input.capturedAt),
    input.deviceTime === null ? 0 : computeLeadSeconds(input.deviceTime),
    Math.max(0, computeLeadSeconds(input.capturedAt)),
  ].find((seconds) => Math.abs(seconds) > MAX_CLOCK_SKEW_SECONDS);

  const signals: IntegritySignal[] = [];
  if (input.locationMocked) signals.push({ type: 'mock_location' });
  if (skewSeconds !== undefined) signals.push({ type: 'clock_skew', skewSeconds });
  return signals;
}
