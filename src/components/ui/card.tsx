import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

type Props = { children: ReactNode };

export function Card({ children }: Props): ReactElement {
  return <View className="gap-3 rounded-card bg-card p-4">{children}</View>;
}

/** A card of rows with dividers between them. It renders nothing without rows. */
export function RowCard({ children }: Props): ReactElement | null {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <View className="rounded-card bg-card px-4">
      {rows.map((row, index) => (
        <View key={row.key} className={index === 0 ? '' : 'border-t border-border'}>
          {row}
        </View>
      ))}
    </View>
  );
}
