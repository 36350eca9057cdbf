import { Command } from 'commander';
import { addArchiveCommand } from './certificate/archive-command';
import { addAccessCommands } from './cli/access-commands';
import { addBackupCommands } from './cli/backup-commands';
import { readDatabaseUrl } from './cli/connection';
import { migrateDatabase } from './database/migrate';
import { runEntryPoint } from './run-entry-point';

const program = new Command('constancia')
  .description('Operator commands. Settings come from the environment and from ./.env.')
  .showHelpAfterError();

program
  .command('migrate')
  .description('create or update the tables at DATABASE_URL')
  .action(async () => {
    await migrateDatabase(readDatabaseUrl());
    console.log('The database is up to date.');
  });
addAccessCommands(program);
addBackupCommands(program);
addArchiveCommand(program);

await runEntryPoint(() => program.parseAsync());
