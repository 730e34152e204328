import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import type { PositionRequestStatus } from '@/hooks/use-position-request';
import type { Coordinates } from '@/lib/coordinates';
import { checkCoverage } from '@/lib/coverage';
import { hasLowAccuracy, isFixFresh, type PositionFix } from '@/lib/position-fix';

type FixProps = { fix: PositionFix };

export function FixAgeNotice({
  fix,
  requestStatus,
}: FixProps & { requestStatus: PositionRequestStatus }): ReactElement | null {
  const { t } = useTranslation();
  const { formatFixAge } = useFormat();
  const nowMs = useNow();
  const isFresh = isFixFresh(fix, nowMs);
  if (isFresh && requestStatus !== 'failed') return null;

  const body = t(`position.stale.${requestStatus}`);
  return (
    <Notice
      icon="history"
      tone="warning"
      title={isFresh ? undefined : t('position.stale.title', { age: formatFixAge(fix, nowMs) })}
      body={body}
      announcement={isFresh ? body : `${t('position.stale.announcement')} ${body}`}
    />
  );
}

export function LowAccuracyNotice({ fix }: FixProps): ReactElement | null {
  const { t } = useTranslation();
  if (!hasLowAccuracy(fix)) return null;
  return (
    <Notice
      icon="positionUnknown"
      tone="warning"
      title={t('position.lowAccuracy.title')}
      body={t(
        fix.isApproximate ? 'position.lowAccuracy.permission' : 'position.lowAccuracy.signal',
      )}
    />
  );
}

export function BorderNotice({ origin }: { origin: Coordinates }): ReactElement | null {
  const { t } = useTranslation();
  if (!checkCoverage({ ...origin, accuracyM: null }).isNearBorder) return null;
  return <Notice icon="border" tone="warning" title={t('border.title')} body={t('border.body')} />;
}
