import { PortalProvider } from '@gorhom/portal';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HandoffFailureSheet } from '@/components/shell/handoff-failure-sheet';
import { ToastHost } from '@/components/shell/toast-host';
import { EmergencyCallBar } from '@/components/ui/emergency-call-bar';
import { useAppStore } from '@/hooks/use-app-store';

type Props = { children: ReactNode };

/** Holds CALL 112 outside the navigator, so that no screen can move it or leave it out. */
export function AppFrame({ children }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const isCoveredBySheet = useAppStore('overlay', (state) => state.sheetIds.length > 0);

  return (
    <>
      <PortalProvider>
        {/* A flattened view would re-parent the native stack each time `aria-hidden` changes. */}
        <View
          collapsable={false}
          aria-hidden={isCoveredBySheet}
          className="flex-1"
          style={{ paddingTop: top }}
        >
          <View className="flex-1">{children}</View>
          <EmergencyCallBar />
        </View>
        <HandoffFailureSheet />
      </PortalProvider>
      <ToastHost />
    </>
  );
}
