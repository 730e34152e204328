import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Typography } from '@/components/ui/typography';
import type { IconName } from '@/constants/icons';
import { useAnnouncement } from '@/hooks/use-screen-reader';
import { usePalette } from '@/providers/palette-provider';
import { useIsLargeText } from '@/providers/text-scale-provider';

type Props = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  label: string;
  icon: IconName;
  error?: string;
  action?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({ label, icon, error, action, ...inputProps }: Props): ReactElement {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClassName = isFocused ? 'border-foreground' : 'border-border';
  useAnnouncement(error);

  return (
    <View className="gap-1.5">
      <Typography aria-hidden variant="label" className="px-1">
        {label}
      </Typography>
      <View
        className={`flex-row items-center gap-2.5 rounded-control border-[1.5px] bg-card pe-1 ps-4 ${error ? 'border-danger-foreground' : validBorderClassName}`}
      >
        {!isLargeText && <Icon name={icon} size={20} color="muted-foreground" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette['muted-foreground']}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="min-h-14 min-w-0 flex-1 font-inter text-input text-foreground outline-none"
          {...inputProps}
        />
        {action}
      </View>
      {error ? (
        <Typography variant="secondary" color="danger-foreground" className="px-1">
          {error}
        </Typography>
      ) : null}
    </View>
  );
}
