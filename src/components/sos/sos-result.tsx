import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactActionList } from '@/components/contacts/contact-action-list';
import { MessageBubble } from '@/components/sos/message-bubble';
import { SosResultFooter } from '@/components/sos/sos-result-footer';
import { Button } from '@/components/ui/button';
import { CenteredMessage } from '@/components/ui/centered-message';
import { Footnote } from '@/components/ui/footnote';
import { GroupHeading } from '@/components/ui/group-heading';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { StatusCard } from '@/components/ui/status-card';
import { TitleBar } from '@/components/ui/title-bar';
import { useHandoffs } from '@/hooks/use-handoffs';
import type { SosFlow } from '@/hooks/use-sos-flow';
import type { SosContact } from '@/lib/sos-contact';
import { joinWithConjunction } from '@/lib/text-list';
import type { SosAttempt } from '@/stores/sos-store';

const APPEARANCES = {
  sent: { icon: 'success', tone: 'success' },
  cancelled: { icon: 'close', tone: 'neutral' },
  unknown: { icon: 'question', tone: 'info' },
  unavailable: { icon: 'error', tone: 'danger' },
  failed: { icon: 'error', tone: 'danger' },
} as const;

type Props = { attempt: SosAttempt; contacts: SosContact[]; flow: SosFlow };

export function SosResult({ attempt, contacts, flow }: Props): ReactElement {
  const { t } = useTranslation();
  const { openDialer, shareText } = useHandoffs();
  const { result } = attempt;
  const isError = result === 'unavailable' || result === 'failed';
  const isFollowUpOffered = flow.hasBetterFix && !isError;
  const names = contacts
    .filter(({ phone }) => attempt.recipients.includes(phone))
    .map(({ name }) => name);
  const shareButtonProps = {
    icon: 'share',
    label: t('sos.shareInstead'),
    onPress: () => shareText(flow.body),
  } as const;

  const footer = isError ? (
    <Button {...shareButtonProps} />
  ) : (
    <SosResultFooter flow={flow} isCancelled={result === 'cancelled'} />
  );

  return (
    <ScreenLayout
      header={<TitleBar title={t('sos.title')} />}
      footer={footer}
      isFooterAlwaysPinned={isFollowUpOffered}
    >
      {isFollowUpOffered && (
        <StatusCard
          icon="position"
          tone="info"
          title={t('sos.followUp.title')}
          body={t('sos.followUp.body')}
        >
          <MessageBubble isOnCard text={flow.body} />
        </StatusCard>
      )}
      <CenteredMessage
        {...APPEARANCES[result]}
        // On iOS the app keeps running, and speaking, under the open composer.
        isAnnounced={attempt.isSettled}
        title={t(`sos.results.${result}.title`)}
        body={t(`sos.results.${result}.body`, {
          names: joinWithConjunction(names, t('common.and')),
        })}
      />
      {result === 'failed' && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={flow.returnToPreview}
        />
      )}
      <ContactActionList
        contacts={contacts}
        renderActions={(contact) => (
          <>
            {result !== 'unavailable' && (
              <IconButton
                icon="message"
                tone="info"
                label={t('sos.textName', { name: contact.name })}
                onPress={() => flow.sendToContact(contact)}
              />
            )}
            <IconButton
              icon="call"
              tone="success"
              label={t('common.callName', { name: contact.name })}
              onPress={() => openDialer(contact.phone)}
            />
          </>
        )}
      />
      {!isError && contacts.length > 1 && <Footnote text={t('sos.groupNote')} />}
      {!isFollowUpOffered && (
        <>
          <GroupHeading title={t('sos.nextMessage')} />
          <MessageBubble text={flow.body} />
        </>
      )}
      {!isError && <Button variant="secondary" {...shareButtonProps} />}
    </ScreenLayout>
  );
}
