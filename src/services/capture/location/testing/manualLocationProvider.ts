import type {
  LocationAccess,
  LocationProvider,
  LocationReading,
} from '../../../../platform/location';

/** A provider that reports only what a test tells it to. */
export class ManualLocationProvider implements LocationProvider {
  access: LocationAccess = 'granted';
  readonly watches = new Set<{
    onReading: (reading: LocationReading) => void;
    onError: (error: Error) => void;
  }>();

  async requestAccess() {
    return this.access;
  }

  watchPosition(onReading: (reading: LocationReading) => void, onError: (error: Error) => void) {
    const watch = { onReading, onError };
    this.watches.add(watch);
    return () => void this.watches.delete(watch);
  }

  emitReading(overrides: Partial<LocationReading> = {}) {
    const reading = {
      lat: -12.085,
      lng: -77.035,
      accuracyM: 8,
      timestampMs: Date.now(),
      mocked: false,
    };
    for (const watch of [...this.watches]) watch.onReading({ ...reading, ...overrides });
  }

  emitError() {
    for (const watch of [...this.watches]) watch.onError(new Error('Location provider failed'));
  }
}
