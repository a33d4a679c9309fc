import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isOpen, skippableAt, WAITLIST } from '#rules/waitlist.js';
import { ConfirmDialog, Text } from '../../components';
import { usePlans } from '../../hooks';
import { dotted, useFormat } from '../../utils/format';
import { useLeave } from './useLeave';

function WaitlistDialog({ notification, onClose, ...dialog }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, restaurantName, partySize } = notification;
  return (
    <ConfirmDialog
      title={t(`push.${kind}.title`)}
      text={t(`push.${kind}.text`, { ...WAITLIST, time: format.time(skippableAt(notification)) })}
      cancelLabel={t('common.close')}
      onClose={onClose}
      {...dialog}
    >
      <Text variant="strong" center>
        {dotted(restaurantName, format.people(partySize))}
      </Text>
    </ConfirmDialog>
  );
}

/** It closes by itself once the party has been seated, skipped or cancelled. */
export function CalledDialog({ notification, onClose }) {
  const { t } = useTranslation();
  const leave = useLeave(notification, onClose);
  const entry = usePlans().data?.waitlistEntries.find(({ id }) => id === notification.entryId);
  const over = Boolean(entry) && !isOpen(entry);
  useEffect(() => {
    if (over) onClose();
  }, [over, onClose]);

  return (
    <WaitlistDialog
      tone="success"
      icon="megaphone"
      notification={notification}
      confirmLabel={t('push.viewTicket')}
      onConfirm={leave.toWaitlistTicket}
      onClose={onClose}
    />
  );
}

export function LostPlaceDialog({ notification, onClose }) {
  const { t } = useTranslation();
  const leave = useLeave(notification, onClose);
  return (
    <WaitlistDialog
      icon="alert-circle"
      notification={notification}
      confirmLabel={t('plans.viewRestaurant')}
      onConfirm={leave.toRestaurant}
      onClose={onClose}
    />
  );
}
