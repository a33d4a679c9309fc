import { expect } from '@playwright/test';

const exactly = (role) => (scope, name) => scope.getByRole(role, { name, exact: true });
const containing = (role) => (scope, name) => scope.getByRole(role, { name });

export const checkbox = exactly('checkbox');
export const radio = exactly('radio');
export const textbox = exactly('textbox');

export const card = containing('group');
export const dialog = containing('dialog');
export const row = containing('button');
export const toggle = containing('switch');

export const sees = (page, text) => expect(page.getByText(text)).toBeVisible();
