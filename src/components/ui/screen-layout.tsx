import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';

import { usePalette } from '@/providers/palette-provider';
import { useIsLargeText } from '@/providers/text-scale-provider';

/** Leaves the focused field's error and number preview visible above the keyboard. */
const KEYBOARD_CLEARANCE_PX = 110;

const styles = StyleSheet.create({
  // Content fades out where it scrolls under the pinned buttons.
  bottomFade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 16,
    pointerEvents: 'none',
  },
});

type Props = {
  header?: ReactNode;
  footer?: ReactNode;
  isForm?: boolean;
  /** For a footer that long content must not push out of sight. */
  isFooterAlwaysPinned?: boolean;
  children: ReactNode;
};

/**
 * Pins `header` and `footer` around scrolling content. With large text both scroll too, since they
 * would leave no room for it; in a form the footer follows the fields when the keyboard opens.
 */
export function ScreenLayout({
  header,
  footer,
  isForm = false,
  isFooterAlwaysPinned = false,
  children,
}: Props): ReactElement {
  const { background } = usePalette();
  const isLargeText = useIsLargeText();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isFooterPinned = isFooterAlwaysPinned || (!isLargeText && !isForm);
  const headerView = header ? <View className="px-5 pb-3 pt-2">{header}</View> : null;
  const footerView = footer ? <View className="gap-2.5 px-5 pt-1">{footer}</View> : null;
  const scrollProps = {
    contentContainerStyle: { flexGrow: 1 },
    keyboardShouldPersistTaps: 'handled',
    // Lets a hardware keyboard scroll a screen that has no control in it.
    tabIndex: 0,
    accessible: false,
    children: (
      <>
        {isLargeText && headerView}
        <View className={`gap-3 px-5 pb-4 ${isKeyboardVisible ? '' : 'grow'}`}>{children}</View>
        {!isFooterPinned && footerView && (
          <View className={isKeyboardVisible ? 'pb-4' : ''}>{footerView}</View>
        )}
      </>
    ),
  } as const;

  return (
    <View className="flex-1 bg-background">
      {!isLargeText && headerView}
      <View className="flex-1">
        {isForm ? (
          <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE_PX} {...scrollProps} />
        ) : (
          <ScrollView {...scrollProps} />
        )}
        {/* A footer that scrolls ends at this edge, and must not fade. */}
        {(isFooterPinned || !footer) && (
          <LinearGradient colors={[`${background}00`, background]} style={styles.bottomFade} />
        )}
      </View>
      {isFooterPinned && footerView}
    </View>
  );
}
