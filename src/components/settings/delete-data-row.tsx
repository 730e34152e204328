import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/card';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { LinkRow } from '@/components/ui/list-row';
import { useDataDeletion } from '@/hooks/use-data-deletion';

export function DeleteDataRow(): ReactElement {
  const { t } = useTranslation();
  const { status, requestDeletion, cancelDeletion, confirmDeletion } = useDataDeletion();
  const step = status === 'failed' ? 'failure' : 'confirmation';

  return (
    <>
      <RowCard>
        <LinkRow
          icon="delete"
          tone="danger"
          title={t('deleteData.action')}
          titleColor="danger-foreground"
          trailingIcon={null}
          onPress={requestDeletion}
        />
      </RowCard>
      {status !== 'idle' && (
        <ConfirmationSheet
          key={step}
          icon={status === 'failed' ? 'error' : 'delete'}
          title={t(`deleteData.${step}.title`)}
          body={t(`deleteData.${step}.body`)}
          confirmLabel={t(`deleteData.${step}.action`)}
          isBusy={status === 'deleting'}
          onConfirm={confirmDeletion}
          onCancel={cancelDeletion}
        />
      )}
    </>
  );
}
