import { useTranslation } from 'react-i18next';
import { freeSeats, hasStarted } from '#rules/slots.js';
import { Button, StripedCard } from '../../../components';
import { useOnline } from '../../../hooks';
import { dotted, useFormat } from '../../../utils/format';

const LOOKS = {
  started: { tone: 'neutral', icon: 'time' },
  blocked: { tone: 'neutral', icon: 'ban' },
  full: { tone: 'warning', icon: 'people' },
  free: { tone: 'success', icon: 'checkmark-circle' },
};

function stateOf(slot, blocked, now) {
  if (hasStarted(slot, now)) return 'started';
  if (blocked) return 'blocked';
  return freeSeats(slot) > 0 ? 'free' : 'full';
}

export function SlotCard({ slot, blocked, now, onChange, onDelete }) {
  const { t } = useTranslation();
  const format = useFormat();
  const button = { compact: true, disabled: !useOnline() };
  const state = stateOf(slot, blocked, now);
  const { bookedSeats: booked, capacitySeats, watching } = slot;

  return (
    <StripedCard
      title={dotted(format.time(slot.start), format.tableType(slot.tableType))}
      status={{ ...LOOKS[state], label: t(`staff.slots.${state}`, { seats: freeSeats(slot) }) }}
      rows={[
        { icon: 'people-outline', text: t('staff.slots.booked', { booked, count: capacitySeats }) },
        watching > 0 && { icon: 'notifications', text: t('staff.slots.watching', { watching }) },
      ]}
    >
      <Button {...button} variant="link" label={t('staff.slots.delete')} onPress={onDelete} />
      <Button {...button} variant="outline" label={t('staff.slots.change')} onPress={onChange} />
    </StripedCard>
  );
}
