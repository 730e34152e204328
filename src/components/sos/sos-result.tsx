import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactActionList } from '@/components/contacts/contact-action-list';
import { MessageBubble } from '@/components/sos/message-bubble';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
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
  const navigation = useNavigation();
  const { openDialer, shareText } = useHandoffs();
  const { result } = attempt;
  const isError = result === 'unavailable' || result === 'failed';
  const mayBeSent = result === 'sent' || result === 'unknown';
  const isFollowUpOffered = flow.hasBetterFix && result !== 'unavailable';
  const names = contacts
    .filter(({ phone }) => attempt.recipients.includes(phone))
    .map(({ name }) => name)
    .join(', ');
  const shareButtonProps = {
    icon: 'share',
    label: t('sos.shareInstead'),
    onPress: () => shareText(flow.body),
  } as const;

  const footer = isError ? (
    <Button {...shareButtonProps} />
  ) : (
    <ButtonRow>
      <Button
        variant={mayBeSent ? 'secondary' : 'primary'}
        className="grow"
        label={t('sos.sendAgain')}
        onPress={flow.returnToPreview}
      />
      <Button
        variant={mayBeSent && !isFollowUpOffered ? 'primary' : 'secondary'}
        className="min-w-24 grow"
        label={t('common.done')}
        onPress={() => navigation.goBack()}
      />
    </ButtonRow>
  );

  return (
    <ScreenLayout header={<TitleBar title={t('sos.title')} />} footer={footer}>
      {isFollowUpOffered && (
        <StatusCard
          icon="position"
          tone="info"
          title={t('sos.followUp.title')}
          body={t('sos.followUp.body')}
        >
          <MessageBubble isOnCard text={flow.body} />
          <Button icon="send" label={t('sos.followUp.action')} onPress={flow.sendToRecipients} />
        </StatusCard>
      )}
      <CenteredMessage
        {...APPEARANCES[result]}
        title={t(`sos.results.${result}.title`)}
        body={t(`sos.results.${result}.body`, { names })}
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
