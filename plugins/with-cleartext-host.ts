import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'network_security_config';

/** The configuration overrides `usesCleartextTraffic`, through which debug builds reach Metro. */
const DEBUG_RULES = '<base-config cleartextTrafficPermitted="true" />';

function buildReleaseRules(host: string): string {
  return `<base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">${host}</domain>
  </domain-config>`;
}

/** Permits cleartext HTTP to `host` alone in Android release builds. */
export const withCleartextHost: ConfigPlugin<string> = (config, host) => {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
  const rulesBySourceSet = {
    main: buildReleaseRules(host),
    debug: DEBUG_RULES,
    debugOptimized: DEBUG_RULES,
  };

  return withDangerousMod(configWithManifest, [
    'android',
    async (modConfig) => {
      for (const [sourceSet, rules] of Object.entries(rulesBySourceSet)) {
        const { platformProjectRoot } = modConfig.modRequest;
        const directory = path.join(platformProjectRoot, 'app/src', sourceSet, 'res/xml');
        await mkdir(directory, { recursive: true });
        await writeFile(
          path.join(directory, `${RESOURCE_NAME}.xml`),
          `<network-security-config>\n  ${rules}\n</network-security-config>\n`,
        );
      }
      return modConfig;
    },
  ]);
};
