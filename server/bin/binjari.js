#!/usr/bin/env node
import { program } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { backup } from '../src/commands/backup.js';
import { demo } from '../src/commands/demo.js';
import { addOperator } from '../src/commands/operator.js';
import { serve } from '../src/commands/serve.js';
import { Refusal, SetupError } from '../src/errors.js';

program.name('binjari').description(manifest.description).version(manifest.version);
program.command('demo').description('serve the app with invented data').action(demo);
program.command('serve').description('run the real server').action(serve);
program
  .command('operator')
  .description('manage operators')
  .command('add')
  .description('make a phone number or e-mail an operator')
  .argument('<contact...>')
  .action((words) => addOperator(words.join(' ')));
program
  .command('backup')
  .description('copy the database, the key and the photos into a new folder')
  .argument('<folder>')
  .action(backup);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof SetupError || error instanceof Refusal ? error.message : error);
  process.exitCode = 1;
}
