import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Typography } from '@/components/ui/typography';
import type { ColorToken } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useIsCompact } from '@/providers/text-scale-provider';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'primary-foreground' },
  secondary: { className: 'bg-secondary', color: 'foreground' },
  danger: { className: 'bg-danger', color: 'danger-foreground' },
  /** Solid red is reserved for calling emergency services. */
  emergency: { className: 'bg-emergency', color: 'emergency-foreground' },
  heroPrimary: { className: 'bg-hero-action', color: 'hero-action-foreground' },
  heroSecondary: { className: 'bg-hero-highlight', color: 'primary-foreground' },
  disabled: { className: 'bg-secondary', color: 'muted-foreground' },
} satisfies Record<string, { className: string; color: ColorToken }>;

type Props = {
  label: string;
  onPress: () => void;
  spokenLabel?: string;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: IconName;
  isDisabled?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  spokenLabel,
  variant = 'primary',
  icon,
  isDisabled = false,
  className = '',
}: Props): ReactElement {
  const isCompact = useIsCompact();
  const { className: variantClassName, color } = VARIANTS[isDisabled ? 'disabled' : variant];
  const paddingClassName = isCompact ? 'px-3' : 'px-4';

  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-14 max-w-full flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-75 ${paddingClassName} ${variantClassName} ${className}`}
    >
      {icon && !isCompact && <Icon name={icon} color={color} />}
      <Typography variant="button" color={color} className="shrink text-center">
        {label}
      </Typography>
    </Pressable>
  );
}
