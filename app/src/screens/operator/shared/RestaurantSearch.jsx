import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules/limits.js';
import { TextField } from '../../../components';

/** Searches as the operator types, once they pause. */
export function RestaurantSearch({ onSearch }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  useEffect(() => {
    const pause = setTimeout(() => onSearch(text.trim()), 250);
    return () => clearTimeout(pause);
  }, [text, onSearch]);

  return (
    <TextField
      hideLabel
      label={t('operator.find')}
      placeholder={t('operator.find')}
      icon="search-outline"
      maxLength={LIMITS.nameLength}
      autoCorrect={false}
      returnKeyType="search"
      value={text}
      onChangeText={setText}
    />
  );
}
