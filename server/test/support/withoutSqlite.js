// Imported before a command, to leave it as an install that did not build SQLite would.
const { dlopen } = process;

process.dlopen = (module, file, ...flags) => {
  if (file.endsWith('better_sqlite3.node')) throw new Error('Not built');
  return dlopen(module, file, ...flags);
};
