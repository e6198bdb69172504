import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { getConfig, type ExpoConfig } from 'expo/config';

/** Both platforms open the same paths, which `app.config.ts` declares as Android intent filters. */
function listPathPrefixes({ android }: ExpoConfig): string[] {
  return (android?.intentFilters ?? [])
    .flatMap(({ data = [] }) => data)
    .flatMap(({ pathPrefix }) => pathPrefix ?? []);
}

function buildAppleAssociation(config: ExpoConfig, teamId: string): object {
  const appIDs = [`${teamId}.${config.ios?.bundleIdentifier}`];
  const components = listPathPrefixes(config).map((prefix) => ({ '/': `${prefix}*` }));
  return { applinks: { details: [{ appIDs, components }] } };
}

function buildAssetLinks(config: ExpoConfig, fingerprints: string): object {
  const target = {
    namespace: 'android_app',
    package_name: config.android?.package,
    sha256_cert_fingerprints: fingerprints.split(',').map((fingerprint) => fingerprint.trim()),
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

/** Writes the association file of each platform whose signing identity is set. */
export function writeAppLinkFiles(buildDirectory: string): void {
  const teamId = process.env.APPLE_TEAM_ID;
  const fingerprints = process.env.ANDROID_CERT_FINGERPRINTS;
  const { exp: config } = getConfig(process.cwd(), { skipPlugins: true });
  const outputDirectory = path.join(buildDirectory, '.well-known');

  function writeJson(fileName: string, content: object): void {
    mkdirSync(outputDirectory, { recursive: true });
    writeFileSync(path.join(outputDirectory, fileName), JSON.stringify(content));
  }

  if (teamId) writeJson('apple-app-site-association', buildAppleAssociation(config, teamId));
  if (fingerprints) writeJson('assetlinks.json', buildAssetLinks(config, fingerprints));
}
