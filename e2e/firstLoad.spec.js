import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';

test("the app's script comes compressed, in at most 800 KB, and is kept", async ({ request }) => {
  const [, script] = /<script src="([^"]+)"/.exec(await (await request.get('/')).text());
  const get = (encoding) => request.get(script, { headers: { 'accept-encoding': encoding } });
  const plain = await (await get('identity')).body();

  for (const encoding of ['gzip', 'br']) {
    const answer = await get(encoding);
    expect(answer.headers()).toMatchObject({
      'content-encoding': encoding,
      'content-type': expect.stringContaining('javascript'),
      'cache-control': expect.stringContaining('immutable'),
      vary: 'accept-encoding',
    });
    expect(Number(answer.headers()['content-length'])).toBeLessThanOrEqual(800_000);
    expect((await answer.body()).equals(plain)).toBe(true);
  }
});
