import { useState } from 'react';

import { useHapticConfirmation } from '@/hooks/use-haptic-confirmation';
import { useStores } from '@/providers/services-provider';
import { deleteUserData } from '@/stores/app-stores';

type DataDeletion = {
  status: 'idle' | 'confirming' | 'deleting' | 'failed';
  requestDeletion: () => void;
  cancelDeletion: () => void;
  confirmDeletion: () => Promise<void>;
};

export function useDataDeletion(): DataDeletion {
  const stores = useStores();
  const playConfirmation = useHapticConfirmation();
  const [status, setStatus] = useState<DataDeletion['status']>('idle');

  async function confirmDeletion(): Promise<void> {
    setStatus('deleting');
    const isComplete = await deleteUserData(stores);
    setStatus(isComplete ? 'idle' : 'failed');
    if (!isComplete) return;
    playConfirmation();
    stores.overlay.getState().showToast('success', 'dataDeleted');
  }

  return {
    status,
    requestDeletion: () => setStatus('confirming'),
    // A running deletion keeps its sheet open, because only that sheet reports a failure.
    cancelDeletion: () => {
      if (status !== 'deleting') setStatus('idle');
    },
    confirmDeletion,
  };
}
