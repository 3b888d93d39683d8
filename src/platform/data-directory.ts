import { requireNativeModule } from 'expo';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Implemented in modules/system-support. */
interface BackupExclusionModule {
  excludeFromBackup: (uri: string) => Promise<void>;
}

/** Not in the cache directory, which the system can empty while the user is offline. */
export function getDataUri(path = ''): string {
  return Paths.join(Paths.document, 'data', path);
}

/** Creates the directory and excludes it from backups, which would take positions off the phone. */
export async function prepareDataDirectory(): Promise<void> {
  const directory = new Directory(getDataUri());
  directory.create({ idempotent: true });
  // app.config.ts disables Android's backups.
  if (Platform.OS === 'ios') {
    const nativeModule = requireNativeModule<BackupExclusionModule>('BackupExclusion');
    await nativeModule.excludeFromBackup(directory.uri);
  }
}
