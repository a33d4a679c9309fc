import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '../../../theme';
import { Button } from '../../atoms/Button/Button';
import { IconBadge } from '../../atoms/IconBadge/IconBadge';
import { Text } from '../../atoms/Text/Text';
import { styles } from './styles';

export function Loading() {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />
    </View>
  );
}

/** A list hands its empty state a blank `style`, which must not replace the layout. */
export function EmptyState({ icon = 'file-tray-outline', tone, title, text, action, ...props }) {
  return (
    <View {...props} style={styles.state}>
      <IconBadge icon={icon} tone={tone} size={64} />
      <Text variant="title" center>
        {title}
      </Text>
      {text ? (
        <Text center color={colors.secondary} style={styles.text}>
          {text}
        </Text>
      ) : null}
      {action && <Button variant="outline" compact {...action} />}
    </View>
  );
}

export function ErrorState({ text, busy, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      role="alert"
      tone="warning"
      icon="cloud-offline-outline"
      title={t('common.loadFailed')}
      text={text}
      action={{ label: t('common.retry'), icon: 'refresh', busy, onPress: onRetry }}
    />
  );
}

/** Whatever data there is gets shown, even if it could not be refreshed. */
export function QueryState({ query, errorText, children }) {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError && !query.isPaused) return <Loading />;
  // Asking again would not bring it back.
  if (query.error?.code === 'not_found')
    return <EmptyState role="alert" icon="search-outline" title={errorText} />;
  return <ErrorState text={errorText} busy={query.isFetching} onRetry={() => query.refetch()} />;
}
