import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

interface XmlResource {
  name: string;
  /** The attribute of `<application>` that refers to the resource. */
  attributeName: string;
  contentBySourceSet: Record<string, string>;
}

export const withAndroidXmlResource: ConfigPlugin<XmlResource> = (config, resource) => {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$[resource.attributeName] = `@xml/${resource.name}`;
    return modConfig;
  });

  return withDangerousMod(configWithManifest, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      for (const [sourceSet, content] of Object.entries(resource.contentBySourceSet)) {
        const directory = path.join(platformProjectRoot, 'app/src', sourceSet, 'res/xml');
        await mkdir(directory, { recursive: true });
        await writeFile(path.join(directory, `${resource.name}.xml`), content);
      }
      return modConfig;
    },
  ]);
};
