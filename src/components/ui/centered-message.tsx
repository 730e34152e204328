import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { Typography } from '@/components/ui/typography';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useAnnouncement } from '@/hooks/use-screen-reader';
import { useIsCompact } from '@/providers/text-scale-provider';

type Props = { icon: IconName; tone: Tone; title: string; body: string; isAnnounced?: boolean };

/** An empty state or an outcome. */
export function CenteredMessage({
  icon,
  tone,
  title,
  body,
  isAnnounced = true,
}: Props): ReactElement {
  useAnnouncement(isAnnounced ? `${title}. ${body}` : null);
  const isCompact = useIsCompact();
  return (
    <View className={`items-center gap-4 ${isCompact ? 'py-1' : 'py-5'}`}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 'medium' : 'large'} />
      <View className="gap-2 self-stretch">
        <Typography role="heading" variant="headline" className="text-center">
          {title}
        </Typography>
        <Typography color="muted-foreground" className="text-center">
          {body}
        </Typography>
      </View>
    </View>
  );
}
