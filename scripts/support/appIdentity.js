/** What the phone apps and the site must agree on, for links to open the app. */
export const appIdentity = (settings) => ({
  appId: settings.FOOTHOLD_APP_ID || 'app.foothold',
  appleTeamId: settings.APPLE_TEAM_ID,
  androidFingerprints: settings.ANDROID_CERT_SHA256,
  pathPrefixes: ['/a/', '/r/'],
});
