import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isEmail } from '#rules/contact.js';
import { NOTIFICATION_SETTINGS } from '#rules/states.js';
import { Notice, SectionCard, SwitchRow } from '../../../components';
import { usePushPermission, useWrite } from '../../../hooks';
import { rememberUser } from '../../../services/session';

const ICONS = {
  notifySeats: 'flash-outline',
  notifyWaitlist: 'hourglass-outline',
  notifyBookings: 'calendar-outline',
  notifyByMessage: 'chatbox-outline',
};

/** Shows the new position at once, and goes back if the server does not take it. */
function Toggle({ name, user }) {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState();
  const write = useWrite((on) => ({ method: 'patch', url: '/me', data: { [name]: on } }), {
    toast: true,
    onSuccess: rememberUser,
  });
  const context = isEmail(user.contact) ? 'mail' : undefined;

  return (
    <SwitchRow
      icon={ICONS[name]}
      label={t(`settings.${name}.title`, { context })}
      detail={t(`settings.${name}.detail`)}
      value={write.busy ? wanted : user[name]}
      disabled={write.disabled}
      onChange={(on) => {
        if (write.busy) return;
        setWanted(on);
        write.run(on);
      }}
    />
  );
}

export function Notifications({ user }) {
  const { t } = useTranslation();
  const permission = usePushPermission();
  return (
    <SectionCard title={t('settings.notifications.title')}>
      {['denied', 'undetermined'].includes(permission) && (
        <Notice flush tone="warning" text={t('settings.silenced')} />
      )}
      {NOTIFICATION_SETTINGS.map((name) => (
        <Toggle key={name} name={name} user={user} />
      ))}
    </SectionCard>
  );
}
