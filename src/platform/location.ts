export type LocationAccess =
  'granted' | 'denied' | 'approximate' | 'services_disabled' | 'play_services_missing';

export interface LocationReading {
  lat: number;
  lng: number;
  /** Null when the provider does not know it. */
  accuracyM: number | null;
  /** Epoch milliseconds on the provider's clock, which can differ from the app's. */
  timestampMs: number;
  mocked: boolean;
}

export interface LocationProvider {
  /** Asks for permission when it is undetermined, and checks that location services are on. */
  requestAccess(): Promise<LocationAccess>;
  /** Returns the function that stops the watch. */
  watchPosition(
    onReading: (reading: LocationReading) => void,
    onError: (error: Error) => void,
  ): () => void;
}
