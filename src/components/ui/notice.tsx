import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Typography } from '@/components/ui/typography';
import { TONES, type Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useAnnouncement } from '@/hooks/use-screen-reader';
import { spellEmergencyNumbers } from '@/lib/spoken-text';
import { usePalette } from '@/providers/palette-provider';
import { useIsLargeText } from '@/providers/text-scale-provider';

type Props = {
  icon: IconName;
  body: string;
  title?: string;
  tone?: Tone;
  /** Replaces a text that changes by itself, which would be announced at each change. */
  announcement?: string;
};

/** A tinted banner. Warnings and errors are announced when they appear. */
export function Notice({ icon, body, title, tone = 'neutral', announcement }: Props): ReactElement {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const { fill, text } = TONES[tone];
  const fullText = title ? `${title} ${body}` : body;
  const spokenText = spellEmergencyNumbers(fullText);
  useAnnouncement(tone === 'warning' || tone === 'danger' ? (announcement ?? fullText) : null);

  return (
    <View
      className="flex-row gap-2.5 rounded-control px-3.5 py-3"
      style={{ backgroundColor: palette[fill] }}
    >
      {!isLargeText && <Icon name={icon} size={20} color={text} />}
      <Typography
        variant="secondary"
        color={text}
        className="flex-1"
        aria-label={spokenText === fullText ? undefined : spokenText}
      >
        {title ? (
          <Typography variant="label" color={text}>
            {`${title} `}
          </Typography>
        ) : null}
        {body}
      </Typography>
    </View>
  );
}
