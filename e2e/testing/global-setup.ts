import { DEFAULT_DATABASE_URL, runMaintenanceQuery } from '../../server/src/testing/test-database';
import { ensureWebExport } from './web-export';

export default async function prepareBrowserTests() {
  // Fails once, before the export, instead of once in every test.
  await runMaintenanceQuery(process.env.DATABASE_URL || DEFAULT_DATABASE_URL, 'select');
  await ensureWebExport();
}
