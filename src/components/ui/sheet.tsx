import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmergencyCallBar } from '@/components/ui/emergency-call-bar';
import { IconTile } from '@/components/ui/icon-tile';
import { Typography } from '@/components/ui/typography';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { TRANSITION_MS } from '@/constants/motion';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useAppStore } from '@/hooks/use-app-store';
import { useTitleFocus } from '@/hooks/use-screen-reader';
import { usePalette } from '@/providers/palette-provider';

const TOP_GAP_PX = 16;
const CORNER_RADIUS_PX = 28;

type Props = {
  icon: IconName;
  tone: Tone;
  title: string;
  body: string;
  /** Called on Android Back and the escape gesture, and unless `isBlocking`, on a swipe or a tap outside. */
  onClose: () => void;
  isBlocking?: boolean;
  callLabel?: string;
  /** Shown before `body`, so that it needs no scrolling at any text size. */
  highlight?: ReactNode;
  children: ReactNode;
};

/** Open for as long as it is mounted. It covers the app's call bar, so it has one of its own. */
export function Sheet(props: Props): ReactElement {
  const sheetId = useId();
  // The portal host renders an array, so without a key one sheet would inherit another's state.
  return (
    <Portal>
      <SheetOverlay key={sheetId} sheetId={sheetId} {...props} />
    </Portal>
  );
}

function SheetOverlay({
  sheetId,
  icon,
  tone,
  title,
  body,
  onClose,
  isBlocking = false,
  callLabel,
  highlight,
  children,
}: Props & { sheetId: string }): ReactElement {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const registerSheet = useAppStore('overlay', (state) => state.registerSheet);
  const isTopmost = useAppStore('overlay', (state) => state.sheetIds.at(-1) === sheetId);
  const titleRef = useTitleFocus(isTopmost);

  useEffect(() => registerSheet(sheetId), [registerSheet, sheetId]);
  useEffect(() => Keyboard.dismiss(), []);
  useAndroidBack(onClose);

  return (
    <View
      // A flattened view never receives the escape gesture.
      collapsable={false}
      role="dialog"
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      aria-label={title}
      onAccessibilityEscape={onClose}
      className="absolute inset-0"
    >
      <View className="flex-1 overflow-hidden">
        <Animated.View entering={FadeIn.duration(TRANSITION_MS)} style={StyleSheet.absoluteFill}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={isBlocking ? undefined : onClose}
            className="flex-1 bg-scrim opacity-60"
          />
        </Animated.View>
        <BottomSheet
          // By default the sheet is one "adjustable" element, which hides its content from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={{ duration: TRANSITION_MS }}
          enablePanDownToClose={!isBlocking}
          enableOverDrag={false}
          onClose={isBlocking ? undefined : onClose}
          topInset={top + TOP_GAP_PX}
          backgroundComponent={null}
          handleComponent={null}
          style={{
            backgroundColor: palette.card,
            borderTopLeftRadius: CORNER_RADIUS_PX,
            borderTopRightRadius: CORNER_RADIUS_PX,
            overflow: 'hidden',
          }}
        >
          <BottomSheetScrollView>
            <View className="gap-3 px-5 pt-2.5">
              <View
                className={`h-1 w-10 self-center rounded-full ${isBlocking ? '' : 'bg-outline'}`}
              />
              <IconTile icon={icon} tone={tone} size="medium" />
              <Typography ref={titleRef} role="heading" variant="headline">
                {title}
              </Typography>
              {highlight}
              <Typography color="muted-foreground">{body}</Typography>
              <View className="mt-2 gap-2.5">{children}</View>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      <View className="bg-card">
        <EmergencyCallBar label={callLabel} />
      </View>
    </View>
  );
}
