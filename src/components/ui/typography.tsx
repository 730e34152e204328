import type { ReactElement, ReactNode, Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { spellEmergencyNumbers } from '@/lib/spoken-text';
import { usePalette } from '@/providers/palette-provider';
import { useIsLargeText } from '@/providers/text-scale-provider';

const VARIANT_CLASSES = {
  numeral: 'font-inter-bold text-numeral',
  display: 'font-inter-bold text-display tracking-[-1px]',
  headline: 'font-inter-bold text-headline tracking-[-0.7px]',
  title: 'font-inter-bold text-title tracking-[-0.3px]',
  header: 'font-inter-bold text-header tracking-[-0.2px]',
  button: 'font-inter-bold text-button',
  rowTitle: 'font-inter-semibold text-body',
  body: 'font-inter text-body',
  label: 'font-inter-semibold text-small',
  secondary: 'font-inter text-small',
  caption: 'font-inter-bold text-caption uppercase tracking-[0.6px]',
  tag: 'font-inter-semibold text-caption',
};

type Variant = keyof typeof VARIANT_CLASSES;

/** Large text keeps scaling, but the biggest styles start smaller so that whole words still fit. */
const LARGE_TEXT_VARIANTS: Partial<Record<Variant, Variant>> = {
  numeral: 'display',
  display: 'headline',
  headline: 'title',
  title: 'header',
  header: 'button',
};

/** A label only where a screen reader would misread the text: 112 as a quantity. */
function getSpokenLabel(children: ReactNode): string | undefined {
  if (typeof children !== 'string') return undefined;
  const spokenText = spellEmergencyNumbers(children);
  return spokenText === children ? undefined : spokenText;
}

type Props = Omit<TextProps, 'style'> & { variant?: Variant; color?: ColorToken; ref?: Ref<Text> };

export function Typography({
  variant = 'body',
  color = 'foreground',
  className = '',
  'aria-label': spokenLabel,
  ...textProps
}: Props): ReactElement {
  const palette = usePalette();
  const appliedVariant = (useIsLargeText() && LARGE_TEXT_VARIANTS[variant]) || variant;

  return (
    <Text
      aria-label={spokenLabel ?? getSpokenLabel(textProps.children)}
      className={`min-w-0 ${VARIANT_CLASSES[appliedVariant]} ${className}`}
      style={{ color: palette[color] }}
      {...textProps}
    />
  );
}
