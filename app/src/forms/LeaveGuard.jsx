import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../components';
import { useUnloadWarning } from '../services/unloadWarning';

export function DiscardDialog(dialog) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      tone="danger"
      icon="create-outline"
      title={t('discard.title')}
      text={t('discard.text')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.keep')}
      {...dialog}
    />
  );
}

/** Asks before its screen is left with `unsaved` input. */
export function LeaveGuard({ unsaved }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  useUnloadWarning(unsaved);
  return (
    <DiscardDialog
      visible={Boolean(leaving)}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
