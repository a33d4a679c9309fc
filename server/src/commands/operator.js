import { contact as contactInput } from '#rules/inputs/account.js';
import { loadConfig } from '../config.js';
import { openContext } from '../context.js';
import { SetupError } from '../errors.js';
import { makeOperator } from '../features/accounts/service.js';

export async function addOperator(typedContact) {
  const { data: contact, error } = contactInput.safeParse(typedContact);
  if (error) throw new SetupError(error.issues[0].message);

  const ctx = await openContext(loadConfig(process.env), console);
  try {
    await ctx.transaction((tx) => makeOperator(tx, contact));
    console.log(`${contact} is an operator.`);
  } finally {
    await ctx.close();
  }
}
