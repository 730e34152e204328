import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Typography } from '@/components/ui/typography';
import type { ColorToken, Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useIsLargeText } from '@/providers/text-scale-provider';

export const ROW_CLASS_NAME = 'min-h-16 flex-row items-center gap-3 py-3';

type RowTextProps = {
  title: string;
  spokenTitle?: string;
  subtitle?: string;
  titleColor?: ColorToken;
  children?: ReactNode;
};

export function RowText({
  title,
  spokenTitle,
  subtitle,
  titleColor,
  children,
}: RowTextProps): ReactElement {
  return (
    <View className="flex-1">
      <Typography variant="rowTitle" color={titleColor} aria-label={spokenTitle}>
        {title}
      </Typography>
      {subtitle ? (
        <Typography variant="secondary" color="muted-foreground">
          {subtitle}
        </Typography>
      ) : null}
      {children}
    </View>
  );
}

type InfoRowProps = RowTextProps & { icon: IconName; tone?: Tone; action?: ReactNode };

export function InfoRow({ icon, tone, action, ...textProps }: InfoRowProps): ReactElement {
  return (
    <View className={ROW_CLASS_NAME}>
      <IconTile icon={icon} tone={tone} />
      <RowText {...textProps} />
      {action}
    </View>
  );
}

type LinkRowProps = RowTextProps & {
  icon: IconName;
  onPress: () => void;
  tone?: Tone;
  value?: string;
  trailingIcon?: IconName | null;
};

export function LinkRow({
  icon,
  onPress,
  tone,
  value,
  trailingIcon = 'chevron',
  children,
  ...textProps
}: LinkRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const valueText = value ? (
    <Typography variant="secondary" color="muted-foreground">
      {value}
    </Typography>
  ) : null;

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:opacity-60`}
    >
      <IconTile icon={icon} tone={tone} />
      <RowText {...textProps}>
        {children}
        {isLargeText && valueText}
      </RowText>
      {!isLargeText && valueText}
      {trailingIcon && <Icon name={trailingIcon} size={18} color="muted-foreground" />}
    </Pressable>
  );
}
