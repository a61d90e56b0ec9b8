import { Command } from 'commander';
import { checkStock, createStore, exportCatalogue, importCatalogue, listStores } from './operator/commands';
import { runCommand } from './startupError';

const STORE_OPTION = ['--store <name or id>', 'needed when there are several stores'] as const;

const program = new Command('npm run operator --').description('Looks after the database at DATABASE_URL.');

program
  .command('create-store')
  .description('create a store and its first manager')
  .requiredOption('--name <name>')
  .requiredOption('--address <address>')
  .requiredOption('--phone <number>', 'the number that shoppers call')
  .requiredOption('--timezone <zone>', 'such as Europe/London')
  .requiredOption('--currency <code>', 'such as GBP')
  .requiredOption('--manager-name <name>')
  .requiredOption('--manager-phone <number>', 'the number that the manager signs in with')
  .option('--hours <text>', 'opening hours', '')
  .option('--lat <degrees>', 'the manager can also set the position from the app', '0')
  .option('--lng <degrees>', undefined, '0')
  .option('--radius-m <metres>', 'how near staff must be to clock in', '150')
  .action(createStore);

program.command('stores').description('list the stores').action(listStores);

program
  .command('import <file>')
  .description('import a catalogue from CSV; exits with 2 if any row is left out')
  .option(...STORE_OPTION)
  .option('--dry-run', 'show what would change', false)
  .option('--count', 'the file is a stock count: its quantities replace the stock', false)
  .option('--columns <fields>', "each column's field in turn, as name,house,,price")
  .action(importCatalogue);

program
  .command('export')
  .description('print the catalogue as CSV')
  .option(...STORE_OPTION)
  .action(exportCatalogue);

program
  .command('check-stock')
  .description('check that counters, holds and history agree; exits with 2 if not')
  .action(checkStock);

runCommand(() => program.parseAsync());
