import { deviceSettings } from './deviceSettings';

const EPOCH_KEY = 'dev.databaseEpoch';

/**
 * Erases the simulated phone after `npm run dev:reset`. The app would take the new database for a
 * restored backup, and upload to it the deliveries of the previous sample data.
 */
export async function eraseStalePhone(): Promise<void> {
  const databaseEpoch = process.env.EXPO_PUBLIC_DATABASE_EPOCH;
  if (!databaseEpoch || databaseEpoch === localStorage.getItem(EPOCH_KEY)) return;

  const directory = await navigator.storage.getDirectory();
  for await (const name of directory.keys()) await directory.removeEntry(name, { recursive: true });
  for (const { name } of await indexedDB.databases()) if (name) indexedDB.deleteDatabase(name);
  localStorage.clear();
  deviceSettings.setState(deviceSettings.getInitialState());
  localStorage.setItem(EPOCH_KEY, databaseEpoch);
}
