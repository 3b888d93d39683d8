import { requireNativeModule } from 'expo';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Implemented in modules/system-support. */
interface BackupExclusionModule {
  excludeFromBackup: (uri: string) => Promise<void>;
}

/** Not in the cache directory, which the system can empty while the user is offline. */
export function getDownloadUri(path = ''): string {
  return Paths.join(Paths.document, 'downloads', path);
}

/** Creates the directory if it is missing, and excludes it from backups. */
export async function prepareDownloadDirectory(): Promise<void> {
  const directory = new Directory(getDownloadUri());
  directory.create({ idempotent: true });
  // Android backs up only what plugins/with-backup-rules.ts lists.
  if (Platform.OS === 'ios') {
    const nativeModule = requireNativeModule<BackupExclusionModule>('BackupExclusion');
    await nativeModule.excludeFromBackup(directory.uri);
  }
}
