// Usage: npx tsx scripts/generate-app-migrations.ts --name <migration_name>
// Generates the phone database's next migration, and bundles all of them as JSON, which Metro and
// Node both load without a plugin.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const SCHEMA_PATH = 'src/services/storage/schema.ts';
const MIGRATIONS_DIRECTORY = 'src/services/storage/migrations';

execFileSync(
  'npx',
  [
    'drizzle-kit',
    'generate',
    '--dialect=sqlite',
    `--schema=${SCHEMA_PATH}`,
    `--out=${MIGRATIONS_DIRECTORY}`,
    ...process.argv.slice(2),
  ],
  { stdio: 'inherit' },
);

const scripts = readdirSync(MIGRATIONS_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.sql'))
  .sort()
  .map((fileName) => readFileSync(join(MIGRATIONS_DIRECTORY, fileName), 'utf8'));
writeFileSync(join(MIGRATIONS_DIRECTORY, 'scripts.json'), `${JSON.stringify(scripts, null, 2)}\n`);
