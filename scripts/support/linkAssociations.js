/** The two files, by name, with which a site lets the installed app open its links. */
export function linkAssociations({ appId, appleTeamId, androidFingerprints = '', pathPrefixes }) {
  const fingerprints = androidFingerprints
    .toUpperCase()
    .split(/[\s,;]+/)
    .filter(Boolean);
  const components = pathPrefixes.map((prefix) => ({ '/': `${prefix}*` }));
  const androidApp = {
    namespace: 'android_app',
    package_name: appId,
    sha256_cert_fingerprints: fingerprints,
  };
  return {
    'apple-app-site-association': {
      applinks: { details: appleTeamId ? [{ appIDs: [`${appleTeamId}.${appId}`], components }] : [] },
    },
    'assetlinks.json': fingerprints.length
      ? [{ relation: ['delegate_permission/common.handle_all_urls'], target: androidApp }]
      : [],
  };
}
