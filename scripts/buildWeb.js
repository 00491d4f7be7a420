import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { appIdentity } from './support/appIdentity.js';
import { asCommand, run } from './support/commands.js';
import { linkAssociations } from './support/linkAssociations.js';
import { readSettings } from './support/settings.js';

await asCommand(async ([folder = 'dist']) => {
  await run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', folder], {
    env: { EXPO_NO_TELEMETRY: '1' },
  });

  // Many static hosts serve this for an unknown path, so links open there with no rewrite rule.
  copyFileSync(`${folder}/index.html`, `${folder}/404.html`);

  const settings = readSettings();
  mkdirSync(`${folder}/.well-known`);
  for (const [name, content] of Object.entries(linkAssociations(appIdentity(settings)))) {
    writeFileSync(`${folder}/.well-known/${name}`, JSON.stringify(content, null, 2));
  }
  if (!settings.EXPO_PUBLIC_SUPABASE_URL) {
    console.warn('EXPO_PUBLIC_SUPABASE_URL is not set, so this build can only say so. See .env.example.');
  }
});
