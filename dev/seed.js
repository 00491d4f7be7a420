import { readdirSync } from 'node:fs';
import { logins } from './logins.js';
import { ensureAccount } from './testing/accounts.js';

// Every client here comes from the CLI's local status, so no hosted project can be seeded.
const accounts = {};
for (const [name, login] of Object.entries(logins)) accounts[name] = await ensureAccount(login);

for (const file of readdirSync('dev/seed').filter((name) => /^\d+-/.test(name))) {
  const { seed } = await import(`./seed/${file}`);
  await seed(accounts);
}
