import { readdirSync } from 'node:fs';
import { logins } from './logins.js';
import { ensureAccount } from './testing/accounts.js';

/**
 * Runs each file of dev/seed in order, and gathers what they return.
 * Every client comes from the CLI's local status, so no hosted project can be seeded.
 */
export async function seedSamples() {
  const accounts = {};
  for (const [name, login] of Object.entries(logins)) accounts[name] = await ensureAccount(login);

  const made = {};
  for (const file of readdirSync('dev/seed').filter((name) => /^\d+-/.test(name))) {
    const { seed } = await import(`./seed/${file}`);
    Object.assign(made, await seed(accounts));
  }
  return made;
}
