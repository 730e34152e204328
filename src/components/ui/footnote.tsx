import type { ReactElement } from 'react';

import { Typography } from '@/components/ui/typography';

type Props = { text: string; isCentered?: boolean };

export function Footnote({ text, isCentered = false }: Props): ReactElement {
  return (
    <Typography
      variant="secondary"
      color="muted-foreground"
      className={isCentered ? 'text-center' : 'px-1'}
    >
      {text}
    </Typography>
  );
}
