import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import type { IconName } from '@/constants/icons';

type Props = {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before an action that loses something. */
export function ConfirmationSheet({
  title,
  body,
  confirmLabel,
  cancelLabel,
  icon = 'delete',
  isBusy = false,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet icon={icon} tone="danger" title={title} body={body} onClose={onCancel}>
      <Button variant="danger" label={confirmLabel} isDisabled={isBusy} onPress={onConfirm} />
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        isDisabled={isBusy}
        onPress={onCancel}
      />
    </Sheet>
  );
}
