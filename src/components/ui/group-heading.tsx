import type { ReactElement } from 'react';

import { Typography } from '@/components/ui/typography';

type Props = { title: string };

export function GroupHeading({ title }: Props): ReactElement {
  return (
    <Typography role="heading" variant="caption" color="muted-foreground" className="mt-2 px-1">
      {title}
    </Typography>
  );
}
