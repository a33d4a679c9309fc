import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components';

export function SearchBox(field) {
  const { t } = useTranslation();
  return (
    <TextField
      hideLabel
      role="searchbox"
      icon="search-outline"
      label={t('search.label')}
      placeholder={t('search.placeholder')}
      enterKeyHint="search"
      clearButtonMode="while-editing"
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
    />
  );
}
