#!/usr/bin/env node
import { Command } from 'commander';
import dotenv from 'dotenv';
import { SetupError } from '#platform';
import { addressesCommand } from './addresses';
import { backupCommand, restoreCommand } from './backup';
import { migrateCommand } from './migrate';
import { operatorCommand } from './operator';
import { paymentsCommand } from './payments';
import { serveCommand } from './serve';

dotenv.config({ quiet: true });

const program = new Command('tendnest')
  .description('The Tendnest server. Settings come from the environment, or from ./.env')
  .addCommand(serveCommand)
  .addCommand(migrateCommand)
  .addCommand(operatorCommand)
  .addCommand(addressesCommand)
  .addCommand(paymentsCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof SetupError) program.error(error.message);
  throw error;
}
