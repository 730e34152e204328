import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui/typography';
import { TONES } from '@/constants/colors';
import { formatPhoneNumber } from '@/lib/phone-number';
import type { SosContact } from '@/lib/sos-contact';
import { spellDigits } from '@/lib/spoken-text';
import { usePalette } from '@/providers/palette-provider';
import { useIsCompact } from '@/providers/text-scale-provider';

const BADGE_TONES = [TONES.accent, TONES.info, TONES.success, TONES.warning, TONES.danger];

type Props = { contact: SosContact; index: number };

export function ContactIdentity({ contact, index }: Props): ReactElement {
  const palette = usePalette();
  const isCompact = useIsCompact();
  const { fill, text } = BADGE_TONES[index] ?? TONES.neutral;
  const [initial = ''] = contact.name;

  return (
    <View className="flex-1 flex-row items-center gap-3">
      {!isCompact && (
        <View
          aria-hidden
          className="size-10 items-center justify-center rounded-full"
          style={{ backgroundColor: palette[fill] }}
        >
          <Typography variant="rowTitle" color={text}>
            {initial.toUpperCase()}
          </Typography>
        </View>
      )}
      <View className="flex-1">
        <Typography variant="rowTitle">{contact.name}</Typography>
        <Typography
          variant="secondary"
          color="muted-foreground"
          aria-label={spellDigits(contact.phone)}
        >
          {formatPhoneNumber(contact.phone)}
        </Typography>
      </View>
    </View>
  );
}
