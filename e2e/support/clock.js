// Playwright's own clock replaces Date with one that cannot be subclassed, as zoned dates must.
export const shareClock = (page, server) =>
  page.addInitScript((now) => {
    const ahead = now - Date.now();
    const realNow = Date.now;
    Date.now = () => realNow() + ahead;
  }, server.clock.now());
