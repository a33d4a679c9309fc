const path = require('node:path');

// Teaches eslint-plugin-import the `#rules/` prefix, which the app and the server share.
exports.interfaceVersion = 2;
exports.resolve = (source) =>
  source.startsWith('#rules/')
    ? { found: true, path: path.join(__dirname, '..', source.slice(1)) }
    : { found: false };
