import type { ConfigPlugin } from 'expo/config-plugins';

import { withAndroidXmlResource } from './with-android-xml-resource';

const ASYNC_STORAGE_DATABASE_NAME = 'RKStorage';

function buildIncludeRules(databaseName: string, extraAttributes = ''): string {
  // WatermelonDB keeps its database and write-ahead log in the root of the app's data.
  return `
    <include domain="database" path="${ASYNC_STORAGE_DATABASE_NAME}" ${extraAttributes}/>
    <include domain="root" path="${databaseName}.db" ${extraAttributes}/>
    <include domain="root" path="${databaseName}.db-wal" ${extraAttributes}/>
  `;
}

/**
 * Limits Android backups to the settings and the database `databaseName`. Both contain positions,
 * so a cloud backup requires end-to-end encryption.
 */
export const withBackupRules: ConfigPlugin<string> = (config, databaseName) => {
  const includeRules = buildIncludeRules(databaseName);
  const encryptedRules = buildIncludeRules(databaseName, 'requireFlags="clientSideEncryption"');
  const rulesSinceAndroid12 = `<data-extraction-rules>
  <cloud-backup disableIfNoEncryptionCapabilities="true">${includeRules}</cloud-backup>
  <device-transfer>${includeRules}</device-transfer>
</data-extraction-rules>`;
  const rulesBeforeAndroid12 = `<full-backup-content>${encryptedRules}</full-backup-content>`;

  const configWithCurrentRules = withAndroidXmlResource(config, {
    name: 'data_extraction_rules',
    attributeName: 'android:dataExtractionRules',
    contentBySourceSet: { main: rulesSinceAndroid12 },
  });
  return withAndroidXmlResource(configWithCurrentRules, {
    name: 'full_backup_content',
    attributeName: 'android:fullBackupContent',
    contentBySourceSet: { main: rulesBeforeAndroid12 },
  });
};
