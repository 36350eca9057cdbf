import { dropDatabase, prepareDatabase } from './development-database';
import { runScript } from '../../scripts/run-script';
import { readDevSettings } from './settings';

await runScript(async () => {
  const settings = readDevSettings(process.env);
  await dropDatabase(settings);
  await prepareDatabase(settings);
  console.log(`Recreated ${settings.databaseName}. Restart \`npm run dev\` if it is running.`);
});
