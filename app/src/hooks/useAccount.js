import { useTranslation } from 'react-i18next';
import { profileChange } from '#rules/inputs/account.js';
import { LIMITS } from '#rules/limits.js';
import { endSession, rememberUser } from '../services/session';
import { useForm } from './useForm';
import { useWrite } from './useWrite';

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

/**
 * A write like any other, so it needs the server. Forgotten only by the device, the sign-in would
 * stay valid, and its push token would go on earning the user texts.
 */
export const useSignOut = (options) =>
  useWrite(() => ({ method: 'delete', url: '/auth/sessions/current' }), {
    ...options,
    onSuccess: () => endSession(),
  });
