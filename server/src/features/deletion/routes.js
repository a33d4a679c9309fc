import { deleteAccount } from './service.js';

export const routes = [
  {
    call: 'DELETE /me',
    summary: 'Delete the account: its plans are cancelled, and its reviews stay without a name',
    write: (tx, { user }) => deleteAccount(tx, user),
  },
];
