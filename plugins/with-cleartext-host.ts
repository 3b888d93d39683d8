import type { ConfigPlugin } from 'expo/config-plugins';

import { withAndroidXmlResource } from './with-android-xml-resource';

/** The configuration overrides `usesCleartextTraffic`, through which debug builds reach Metro. */
const DEBUG_RULES = `<network-security-config>
  <base-config cleartextTrafficPermitted="true" />
</network-security-config>`;

function buildReleaseRules(host: string): string {
  return `<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">${host}</domain>
  </domain-config>
</network-security-config>`;
}

/** Permits cleartext HTTP to `host` alone in Android release builds. */
export const withCleartextHost: ConfigPlugin<string> = (config, host) =>
  withAndroidXmlResource(config, {
    name: 'network_security_config',
    attributeName: 'android:networkSecurityConfig',
    contentBySourceSet: {
      main: buildReleaseRules(host),
      debug: DEBUG_RULES,
      debugOptimized: DEBUG_RULES,
    },
  });
