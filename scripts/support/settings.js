import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

export const readEnvFile = (file) => (existsSync(file) ? parseEnv(readFileSync(file, 'utf8')) : {});

/** The settings as Expo layers them: the environment over .env.local over .env. */
export const readSettings = () => ({ ...readEnvFile('.env'), ...readEnvFile('.env.local'), ...process.env });
