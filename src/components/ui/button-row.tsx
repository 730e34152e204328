import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

type Props = { children: ReactNode };

/** Buttons with the `grow` class share a line when they fit, and stack when they do not. */
export function ButtonRow({ children }: Props): ReactElement {
  return <View className="flex-row flex-wrap gap-2.5">{children}</View>;
}
