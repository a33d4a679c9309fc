import { expect } from '@playwright/test';

/** Screens that lie beneath the one in front keep their text. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

export const expectAhead = (page, count) =>
  expect(shown(page, 'Parties ahead of you').locator('xpath=following-sibling::*[1]')).toHaveText(
    String(count),
  );
