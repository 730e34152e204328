import { useServices } from '@/providers/services-provider';

export function useHapticConfirmation(): () => void {
  const { haptics } = useServices();
  // Haptics only accompany a visible confirmation, so a failure is not reported.
  return () => void haptics.playConfirmation().catch(() => undefined);
}
