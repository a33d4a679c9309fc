import { expo } from './run.js';
import { install } from './setup.js';

install();
expo('start', ...process.argv.slice(2));
