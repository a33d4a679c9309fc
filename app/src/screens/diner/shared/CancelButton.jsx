import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '../../../components';
import { WriteDialog } from '../../../forms';
import { useCancelPlan } from './requests';

const WORDS = {
  bookings: {
    action: 'plans.cancelBooking',
    title: 'plans.cancelTitle',
    note: 'plans.cancelText',
    keep: 'plans.keepBooking',
    done: 'plans.cancelled',
  },
  'waitlist-entries': {
    action: 'waitlist.cancel',
    title: 'waitlist.cancelTitle',
    note: 'waitlist.cancelText',
    keep: 'waitlist.keep',
    done: 'waitlist.cancelled',
  },
  alerts: {
    action: 'alerts.cancel',
    title: 'alerts.cancelTitle',
    keep: 'alerts.keep',
    done: 'alerts.cancelled',
  },
};

/** Cancels a plan of any kind, after asking. `summary` says which one. */
export function CancelButton({ kind, plan, summary, ...button }) {
  const { t } = useTranslation();
  const words = WORDS[kind];
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const cancel = useCancelPlan(kind, t(words.done), { onSuccess: close });

  function ask() {
    cancel.reset();
    setAsking(true);
  }

  return (
    <>
      <Button
        variant="outline"
        label={t(words.action)}
        disabled={cancel.disabled}
        onPress={ask}
        {...button}
      />
      <WriteDialog
        write={cancel}
        visible={asking}
        tone="danger"
        icon="close"
        title={t(words.title)}
        text={`${plan.restaurant.name}\n${summary}`}
        cancelLabel={t(words.keep)}
        confirmLabel={t(words.action)}
        onConfirm={() => cancel.run(plan.id)}
        onClose={close}
      >
        {words.note && <Text center>{t(words.note)}</Text>}
      </WriteDialog>
    </>
  );
}
