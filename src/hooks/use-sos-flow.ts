import { useState } from 'react';

import { useAppStore } from '@/hooks/use-app-store';
import { useHapticConfirmation } from '@/hooks/use-haptic-confirmation';
import { useSosMessage } from '@/hooks/use-sos-message';
import { isBetterFix, type PositionFix } from '@/lib/position-fix';
import type { SosContact } from '@/lib/sos-contact';
import type { SosAttempt } from '@/stores/sos-store';

type GroupSend = { fix: PositionFix | null; sentAtMs: number };

export type SosFlow = {
  /** The text on screen, which is the text that any send or share uses. */
  body: string;
  recipients: SosContact[];
  /** `null` while the preview is shown. */
  attempt: SosAttempt | null;
  hasBetterFix: boolean;
  isOpeningComposer: boolean;
  toggleRecipient: (contactId: string) => void;
  sendToRecipients: () => Promise<void>;
  sendToContact: (contact: SosContact) => void;
  returnToPreview: () => void;
};

export function useSosFlow(contacts: SosContact[]): SosFlow {
  const { attempt, isOpeningComposer, sendMessage } = useAppStore('sos', (state) => state);
  const playConfirmation = useHapticConfirmation();
  const message = useSosMessage();
  const [uncheckedIds, setUncheckedIds] = useState<string[]>([]);
  const [groupSend, setGroupSend] = useState<GroupSend | null>(null);

  const recipients = contacts.filter(({ id }) => !uncheckedIds.includes(id));
  const hasBetterFix =
    groupSend !== null &&
    message.fix !== null &&
    isBetterFix(message.fix, groupSend.fix, groupSend.sentAtMs);

  async function sendToRecipients(): Promise<void> {
    if (isOpeningComposer) return;
    playConfirmation();
    const newGroupSend = { fix: message.fix, sentAtMs: Date.now() };
    const phoneNumbers = recipients.map(({ phone }) => phone);
    let isNotSent = false;
    const isAccepted = await sendMessage(phoneNumbers, message.body, () => {
      isNotSent = true;
      // When a follow-up is not sent, the recipients still hold the earlier position.
      setGroupSend(groupSend ?? newGroupSend);
    });
    if (isAccepted && !isNotSent) setGroupSend(newGroupSend);
  }

  return {
    body: message.body,
    recipients,
    attempt: groupSend === null ? null : attempt,
    hasBetterFix,
    isOpeningComposer,
    toggleRecipient: (contactId) =>
      setUncheckedIds((ids) =>
        ids.includes(contactId) ? ids.filter((id) => id !== contactId) : [...ids, contactId],
      ),
    sendToRecipients,
    sendToContact: ({ phone }) => void sendMessage([phone], message.body),
    returnToPreview: () => setGroupSend(null),
  };
}
