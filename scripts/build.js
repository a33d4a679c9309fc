import { buildWeb, install } from './setup.js';

// npm runs this after an install too, including the one that `install` itself starts.
if (!process.env.BINJARI_SKIP_BUILD) {
  install();
  buildWeb();
}
