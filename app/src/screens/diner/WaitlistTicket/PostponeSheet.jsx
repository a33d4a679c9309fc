import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { postponesLeft, WAITLIST } from '#rules/waitlist.js';
import { Button, Notice, PullSheet, Stepper } from '../../../components';
import { haptics } from '../../../services/haptics';
import { usePostpone } from './requests';

function Outcome({ entry: { position, behind = Infinity }, places }) {
  const { t } = useTranslation();
  if (behind === 0) return <Notice tone="warning" text={t('waitlist.sheet.alreadyLast')} />;
  const count = position + Math.min(places, behind);
  const words = places > behind ? 'waitlist.sheet.toTheEnd' : 'waitlist.sheet.outcome';
  return <Notice icon="people" text={t(words, { count })} />;
}

export function PostponeSheet({ entry, onClose }) {
  const { t } = useTranslation();
  const [places, setPlaces] = useState(1);
  const postpone = usePostpone(entry.id, {
    onSuccess() {
      haptics.success();
      onClose();
      Toast.show({ type: 'success', text1: t('waitlist.sheet.done') });
    },
  });

  return (
    <PullSheet
      title={t('waitlist.sheet.title')}
      subtitle={t('waitlist.sheet.left', { count: postponesLeft(entry) })}
      onClose={onClose}
      actions={
        <Button
          grow
          label={t(entry.behind === 0 ? 'waitlist.sheet.anyway' : 'waitlist.sheet.confirm', {
            count: places,
          })}
          busy={postpone.busy}
          disabled={postpone.disabled}
          onPress={() => postpone.run(places)}
        />
      }
    >
      <Stepper
        label={t('waitlist.sheet.places')}
        value={places}
        max={WAITLIST.postponePlaces}
        onChange={setPlaces}
      />
      <Outcome entry={entry} places={places} />
      {postpone.errorText && <Notice tone="danger" text={postpone.errorText} />}
    </PullSheet>
  );
}
