import { BACKUP_DISABLED, loadEnvironment, parseConfig } from './config';
import { verifyDatabaseSchema } from './database/verify-schema';
import { blockNonJpegLoaders } from './evidence/validate-evidence';
import { startJobs } from './jobs/start-jobs';
import { runEntryPoint } from './run-entry-point';
import { startServer } from './start-server';

/** Bounds a shutdown whose database stopped responding. */
const FORCED_EXIT_TIMEOUT_MS = 25_000;

await runEntryPoint(async () => {
  const config = parseConfig(loadEnvironment());
  await verifyDatabaseSchema(config.DATABASE_URL);
  blockNonJpegLoaders();
  const server = await startServer(config);
  const jobs = startJobs(server);
  const { logger, port } = server;
  const shutdownSignal = new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  logger.info({ host: config.HOST, port }, 'Server listening');
  if (config.BACKUP_URL === BACKUP_DISABLED) logger.warn('Backups are disabled');

  logger.info({ signal: await shutdownSignal }, 'Shutting down');
  setTimeout(() => process.exit(1), FORCED_EXIT_TIMEOUT_MS).unref();
  await Promise.all([jobs.stop(), server.stop()]);
});
