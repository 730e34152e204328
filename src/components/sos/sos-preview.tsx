import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocatingNotice } from '@/components/location/locating-notice';
import { MessageBubble } from '@/components/sos/message-bubble';
import { RecipientList } from '@/components/sos/recipient-list';
import { SosPositionStatus } from '@/components/sos/sos-position-status';
import { Button } from '@/components/ui/button';
import { GroupHeading } from '@/components/ui/group-heading';
import { Notice } from '@/components/ui/notice';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { TitleBar } from '@/components/ui/title-bar';
import type { PositionRequest } from '@/hooks/use-position-request';
import type { SosFlow } from '@/hooks/use-sos-flow';
import type { SosContact } from '@/lib/sos-contact';
import { useIsLargeText } from '@/providers/text-scale-provider';

type Props = { contacts: SosContact[]; flow: SosFlow; request: PositionRequest };

export function SosPreview({ contacts, flow, request }: Props): ReactElement {
  const { t } = useTranslation();
  const count = flow.recipients.length;
  const isLargeText = useIsLargeText();
  const locatingNotice = request.status === 'locating' && (
    <LocatingNotice hint={t('sos.locatingHint')} />
  );

  return (
    <ScreenLayout
      isFooterAlwaysPinned
      header={<TitleBar title={t('sos.title')} />}
      footer={
        <>
          {!isLargeText && locatingNotice}
          <Button
            icon="send"
            label={count === 0 ? t('sos.sendToNobody') : t('sos.send', { count })}
            isDisabled={count === 0 || flow.isOpeningComposer}
            onPress={flow.sendToRecipients}
          />
        </>
      }
    >
      <SosPositionStatus request={request} />
      {isLargeText && locatingNotice}
      <GroupHeading title={t('sos.message')} />
      <MessageBubble text={flow.body} />
      <GroupHeading title={t('sos.recipients')} />
      <RecipientList
        contacts={contacts}
        recipients={flow.recipients}
        onToggle={flow.toggleRecipient}
      />
      <Notice icon="info" body={t('sos.composerNote')} />
    </ScreenLayout>
  );
}
