import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { profileChange } from '#rules/inputs/account.js';
import { LIMITS } from '#rules/limits.js';
import { http } from '../services/http';
import { endSession, rememberUser } from '../services/session';
import { useForm } from './useForm';

/** A form whose `input` is the props of its one TextField. */
export function useNicknameForm(nickname, onSaved) {
  const { t } = useTranslation();
  const form = useForm(profileChange, {
    defaultValues: { nickname },
    request: (data) => ({ method: 'patch', url: '/me', data }),
    onSuccess(user) {
      rememberUser(user);
      onSaved?.();
    },
  });
  const input = {
    ...form.text('nickname'),
    label: t('profile.nickname'),
    hint: t('profile.nicknameHint', { min: LIMITS.nicknameMin, max: LIMITS.nicknameMax }),
    icon: 'person-outline',
    autoCorrect: false,
    returnKeyType: 'done',
    onSubmitEditing: form.submit,
  };
  return { ...form, input };
}

export function useSignOut() {
  const [busy, setBusy] = useState(false);
  async function run() {
    setBusy(true);
    // Leaving a device must work offline too, so the server's answer does not decide it.
    await http.delete('/auth/sessions/current').catch(() => {});
    await endSession();
  }
  return { run, busy };
}
