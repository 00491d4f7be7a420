const tidy = (value) => value?.trim().replace(/\/+$/, '') || undefined;

// Expo inlines these at build time, and only when each name is written out in full.
export const settings = {
  supabaseUrl: tidy(process.env.EXPO_PUBLIC_SUPABASE_URL),
  supabaseKey: tidy(process.env.EXPO_PUBLIC_SUPABASE_KEY),
  webOrigin: tidy(process.env.EXPO_PUBLIC_WEB_ORIGIN) ?? globalThis.location?.origin,
  sentryDsn: tidy(process.env.EXPO_PUBLIC_SENTRY_DSN),
};
