import type { OfflineArea } from '../../../core/offline/offline-area';
import { useRuntime } from '../../../providers/app-context';
import { useConfirmedDeletion } from '../../records/delete-button';

/** Each function asks first when downloaded data would be lost. */
export function useAreaRemoval({ id, name, contents }: OfflineArea) {
  const { deleteArea, cancelDownload } = useRuntime().offlineAreas;
  const confirmDeletion = useConfirmedDeletion();
  const label = `Delete ${name}`;
  const message =
    contents === null
      ? 'The download stops, and what has arrived so far is removed.'
      : 'Its map and airspace will no longer be available without internet.';

  return {
    requestDeletion: () => void confirmDeletion({ label, message, onDelete: () => deleteArea(id) }),
    requestCancellation: () =>
      contents === null
        ? void confirmDeletion({ label, message, onDelete: () => cancelDownload(id) })
        : void cancelDownload(id),
  };
}
