import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { Typography } from '@/components/ui/typography';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useAnnouncement } from '@/hooks/use-screen-reader';
import { useIsCompact } from '@/providers/text-scale-provider';

type Props = { icon: IconName; tone: Tone; title: string; body: string; children?: ReactNode };

/** A state that needs a decision, with its actions as children. */
export function StatusCard({ icon, tone, title, body, children }: Props): ReactElement {
  useAnnouncement(`${title}. ${body}`);
  const paddingClassName = useIsCompact() ? 'p-3.5' : 'p-5';
  return (
    <View className={`gap-3 rounded-hero bg-card ${paddingClassName}`}>
      <IconTile icon={icon} tone={tone} />
      <View className="gap-1">
        <Typography role="heading" variant="title">
          {title}
        </Typography>
        <Typography color="muted-foreground">{body}</Typography>
      </View>
      {children ? <View className="mt-1 gap-2.5">{children}</View> : null}
    </View>
  );
}
