import { CorruptPackageError, StorageFullError } from '../../services/files';
import { ApiError, type ApiFailure } from '../../services/http/api-client';

export type AirspaceFailure = ApiFailure | 'storageFull' | 'storageFailed';

export function classifyFailure(error: unknown): AirspaceFailure {
  if (error instanceof ApiError) return error.failure;
  if (error instanceof CorruptPackageError) return 'badResponse';
  return error instanceof StorageFullError ? 'storageFull' : 'storageFailed';
}
