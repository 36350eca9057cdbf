import type { ExternalLinks } from '../../src/platform/device';
import { recordSystemEvent } from './systemEvents';

export const externalLinks: ExternalLinks = {
  openAppSettings: async () => recordSystemEvent({ type: 'app_settings' }),
  openLocationSettings: async () => recordSystemEvent({ type: 'location_settings' }),
  openMaps: async (destination, label) => recordSystemEvent({ type: 'maps', destination, label }),
};
