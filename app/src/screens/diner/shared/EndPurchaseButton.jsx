import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { Button, Text } from '../../../components';
import { WriteDialog } from '../../../forms';
import { useWrite } from '../../../hooks';
import { useFormat } from '../../../utils/format';

/** Refunds a paid ticket or cancels an unpaid one, after asking. */
export function EndPurchaseButton({ purchase, ...button }) {
  const { t } = useTranslation();
  const { won } = useFormat();
  const offered = purchase.state === 'paid' ? 'refund' : 'cancel';
  // Kept from the tap, so a payment that lands meanwhile cannot turn "cancel" into "refund".
  const [asked, setAsked] = useState(null);
  const word = (name) =>
    t(`tickets.${asked ?? offered}.${name}`, { price: won(purchase.amountKrw) });
  const end = useWrite(() => ({ url: `/purchases/${purchase.id}/${asked}` }), {
    onSuccess() {
      setAsked(null);
      Toast.show({ type: 'success', text1: word('done') });
    },
  });

  return (
    <>
      <Button
        variant="outline"
        label={t(`tickets.${offered}.action`)}
        disabled={end.disabled}
        onPress={() => {
          end.reset();
          setAsked(offered);
        }}
        {...button}
      />
      <WriteDialog
        write={end}
        visible={asked !== null}
        tone="danger"
        icon="arrow-undo"
        title={word('title')}
        text={`${purchase.restaurant.name}\n${purchase.program.name}`}
        cancelLabel={word('keep')}
        confirmLabel={word('action')}
        onClose={() => setAsked(null)}
      >
        <Text center>{word('note')}</Text>
      </WriteDialog>
    </>
  );
}
