import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { PositionFix } from '@/lib/position-fix';

const APPEARANCES = {
  inside: { icon: 'success', tone: 'success' },
  outside: { icon: 'globe', tone: 'warning' },
  unknown: { icon: 'positionUnknown', tone: 'neutral' },
} as const;

type Props = {
  /** `null` for a stale fix too, which says nothing about where the user is now. */
  freshFix: PositionFix | null;
};

export function CoverageBanner({ freshFix }: Props): ReactElement {
  const { t } = useTranslation();
  const coverage = freshFix?.coverage ?? 'unknown';
  return (
    <Notice
      {...APPEARANCES[coverage]}
      title={t(`coverage.${coverage}.title`)}
      body={t(`coverage.${coverage}.body`)}
    />
  );
}
