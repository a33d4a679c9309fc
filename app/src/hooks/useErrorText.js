import { useTranslation } from 'react-i18next';

/** Words a failed call in the user's language. No error gives no text. */
export function useErrorText() {
  const { t } = useTranslation();
  return (error) => (error ? t([`errors.${error.code}`, 'errors.internal']) : undefined);
}
