import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useServices } from '../../providers/app-context';
import { Button } from '../../ui';

interface DeleteButtonProps {
  label: string;
  /** Says what will be lost. */
  message: string;
  isDisabled?: boolean;
  onDelete: () => Promise<void>;
}

/** Returns a function that runs `onDelete` after the user has confirmed, and reports its failure. */
export function useConfirmedDeletion() {
  const { dialogs } = useServices();
  return async ({ label, message, onDelete }: DeleteButtonProps): Promise<void> => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `${label}?`,
      message,
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await onDelete().catch(() => dialogs.showToast('Could not delete. Try again.', 'error'));
  };
}

export function DeleteButton({ label, message, isDisabled, onDelete }: DeleteButtonProps) {
  const requestDeletion = useConfirmedDeletion();
  const [isBusy, setIsBusy] = useState(false);

  function runDeletion(): Promise<void> {
    setIsBusy(true);
    return onDelete().finally(() => setIsBusy(false));
  }

  return (
    <Button
      variant="destructive"
      icon={Trash}
      label={label}
      isBusy={isBusy}
      isDisabled={isDisabled}
      onPress={() => void requestDeletion({ label, message, onDelete: runDeletion })}
    />
  );
}
