import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { appIdentity } from './support/appIdentity.js';
import { asCommand } from './support/commands.js';
import { linkAssociations } from './support/linkAssociations.js';
import { runExpoExport } from './support/runExpoExport.js';
import { readSettings } from './support/settings.js';

await asCommand(async ([outputDirectory = 'dist']) => {
  await runExpoExport(outputDirectory, ['--platform', 'web']);

  // Many static hosts serve this for an unknown path, so links open there with no rewrite rule.
  copyFileSync(`${outputDirectory}/index.html`, `${outputDirectory}/404.html`);

  const settings = readSettings();
  mkdirSync(`${outputDirectory}/.well-known`);
  for (const [name, content] of Object.entries(linkAssociations(appIdentity(settings)))) {
    writeFileSync(`${outputDirectory}/.well-known/${name}`, JSON.stringify(content, null, 2));
  }
  if (!settings.EXPO_PUBLIC_SUPABASE_URL) {
    console.warn('EXPO_PUBLIC_SUPABASE_URL is not set, so this build can only say so. See .env.example.');
  }
});
