import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { Handoff, SimulatedDevice } from '../stand-ins/device-state';
import { describeHandoff } from './handoff-log';

const MIN_WIDE_WINDOW_PX = 860;
const BANNER_DURATION_MS = 3_000;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wideLayout: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 28,
    padding: 20,
    backgroundColor: '#dfe1e6',
  },
  phone: {
    width: 406,
    maxHeight: 860,
    borderWidth: 8,
    borderColor: '#18181b',
    borderRadius: 40,
    overflow: 'hidden',
  },
  sidePanel: {
    flex: 1,
    maxWidth: 460,
    maxHeight: 860,
    backgroundColor: '#ffffff',
    borderRadius: 20,
  },
  overlayPanel: { position: 'absolute', inset: 0, paddingTop: 24, backgroundColor: '#ffffff' },
  tab: {
    position: 'absolute',
    right: 0,
    top: '45%',
    width: 18,
    paddingVertical: 14,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#52525b',
  },
  banner: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 0,
    padding: 12,
    backgroundColor: '#52525b',
    pointerEvents: 'none',
  },
  lightText: { color: '#ffffff', fontSize: 12, textAlign: 'center' },
});

/** On a narrow window, where the panel's log is out of sight. */
function HandoffBanner({ device }: { device: SimulatedDevice }): ReactElement | null {
  const handoff = useStore(device, (state) => state.handoffs.at(-1));
  const [expiredHandoff, setExpiredHandoff] = useState<Handoff | undefined>();

  useEffect(() => {
    const timer = setTimeout(() => setExpiredHandoff(handoff), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [handoff]);

  if (!handoff || handoff === expiredHandoff) return null;
  return (
    <View testID="dev-overlay" style={styles.banner}>
      <Text style={styles.lightText}>{describeHandoff(handoff)}</Text>
    </View>
  );
}

type Props = { device: SimulatedDevice; panel: ReactNode; children: ReactNode };

/** The panel sits beside a phone-sized frame on a wide window, and behind a tab on a narrow one. */
export function PreviewLayout({ device, panel, children }: Props): ReactElement {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_PX;
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <View style={isWide ? styles.wideLayout : styles.fill}>
      <View testID="app" style={isWide ? styles.phone : styles.fill}>
        {children}
      </View>
      {(isWide || isPanelOpen) && (
        <View style={isWide ? styles.sidePanel : styles.overlayPanel}>{panel}</View>
      )}
      {!isWide && (
        <>
          <HandoffBanner device={device} />
          <Pressable
            testID="dev-overlay"
            role="button"
            aria-label="Simulated phone controls"
            aria-expanded={isPanelOpen}
            onPress={() => setIsPanelOpen(!isPanelOpen)}
            style={styles.tab}
          >
            <Text style={styles.lightText}>{isPanelOpen ? '›' : '‹'}</Text>
          </Pressable>
        </>
      )}
    </View>
  );
}
