import { useTranslation } from 'react-i18next';
import { Button, Dialog, Notice, Text } from '../../components';
import { colors } from '../../theme';
import { useFormat } from '../../utils/format';
import { Subject } from './Subject';
import { useLeave } from './useLeave';
import { useOpenedSeat } from './useOpenedSeat';

const LOOKS = {
  free: { tone: 'success', icon: 'flash' },
  taken: { tone: 'warning', icon: 'hourglass' },
  started: { tone: 'neutral', icon: 'time' },
  booked: { tone: 'success', icon: 'checkmark-circle' },
};

const TIMES_LISTED = 4;

function OtherTimes({ slots, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const times = [...new Set(slots.map((slot) => format.time(slot.start)))];
  const listed = times.slice(0, TIMES_LISTED).join(', ') + (times.length > TIMES_LISTED ? '…' : '');
  return (
    <>
      {times.length > 0 && (
        <Notice icon="time-outline" text={t('push.stillOpen', { times: listed })} />
      )}
      <Button variant="link" compact label={t('push.otherTimes')} onPress={onPress} />
    </>
  );
}

/** Drawn from the notification alone; the day's feed then keeps it true. */
export function SeatOpenedDialog({ notification, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const leave = useLeave(notification, onClose);
  const { seat, busy, offline, errorText, book, watchAgain, otherSlots } = useOpenedSeat(
    notification,
    leave,
    onClose,
  );

  const bookLabel = t('push.book', { time: format.time(notification.start) });
  const watching = { icon: 'notifications', label: t('push.watchAgain'), onPress: watchAgain };
  const main = {
    free: { icon: 'checkmark-circle', label: bookLabel, onPress: book },
    taken: watching,
    started: watching,
  }[seat];
  const lost = main === watching;

  const actions = (
    <>
      <Button
        grow
        variant="outline"
        label={t(main ? 'common.notNow' : 'common.close')}
        onPress={onClose}
      />
      {main && <Button grow busy={busy} disabled={offline} {...main} />}
    </>
  );

  return (
    <Dialog
      {...LOOKS[seat]}
      title={t('push.seatOpened.title', { context: seat })}
      actions={actions}
      onClose={onClose}
    >
      <Subject notification={notification} />
      {lost && (
        <Text center color={colors.secondary}>
          {t('push.seatOpened.lost')}
        </Text>
      )}
      {lost && <OtherTimes slots={otherSlots} onPress={leave.toOtherTimes} />}
      {offline && <Notice tone="warning" text={t('errors.offline')} />}
      {!offline && errorText && <Notice tone="danger" text={errorText} />}
    </Dialog>
  );
}
