import escape from 'escape-html';
import { readFileSync } from 'node:fs';
import { koreaTime } from '#rules/koreaTime.js';
import { isPayable } from '#rules/tickets.js';
import { WORDS } from './checkoutWords.js';

const STYLE = readFileSync(new URL('checkout.css', import.meta.url), 'utf8');

// The page runs no script and never reaches for its opener: the app learns the outcome by asking.
const frame = (language, content) => `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${WORDS[language].title} · Binjari</title>
<style>${STYLE}</style>
<header><h1>${WORDS[language].title}</h1></header>
<main>${content}</main>
</html>`;

function form(purchase, words) {
  const { restaurant, program, originalKrw, amountKrw, validFrom, validTo } = purchase;
  const won = (amount) => words.won(amount.toLocaleString('en-US'));
  const isHeld = purchase.state === 'pending';
  return `
<section>
  <div><h2>${escape(restaurant.name)}</h2><p>${escape(program.name)}</p></div>
  <dl>
    <div><dt>${words.valid}</dt><dd>${words.day(validFrom)} – ${words.day(validTo)}</dd></div>
    <div><dt>${words.original}</dt><dd><s>${won(originalKrw)}</s></dd></div>
    <div><dt>${words.total}</dt><dd class="total">${won(amountKrw)}</dd></div>
  </dl>
</section>
<form method="post">
  <button name="outcome" value="paid">${words.pay(won(amountKrw))}</button>
  <button name="outcome" value="declined">${words.decline}</button>
</form>
<p class="note">${isHeld ? words.held(koreaTime(purchase.holdEndsAt)) : words.lapsed}</p>`;
}

function outcome(name, words) {
  const [heading, text] = words.outcomes[name];
  return `
<section class="outcome" role="status">
  <p class="mark ${name}" aria-hidden="true">${name === 'paid' ? '✓' : '!'}</p>
  <h2>${heading}</h2>
  <p>${text}</p>
  <p class="note">${words.close}</p>
</section>`;
}

/** The form while the purchase can be paid, and then its outcome, in its diner's language. */
export function checkoutPage(purchase) {
  const { language, reason, state } = purchase;
  const words = WORDS[language];
  const content = isPayable(purchase) ? form(purchase, words) : outcome(reason ?? state, words);
  return frame(language, `<p class="test">${words.test}</p>${content}`);
}

/** Nobody's language is known here, so it has both. */
export const unknownCheckoutPage = frame(
  'en',
  `${outcome('unknown', WORDS.en)}<div lang="ko">${outcome('unknown', WORDS.ko)}</div>`,
);
