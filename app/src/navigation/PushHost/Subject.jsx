import { Stack, Text } from '../../components';
import { colors, space } from '../../theme';
import { useFormat } from '../../utils/format';

/** The restaurant and the seat that a notification is about. */
export function Subject({ notification }) {
  const format = useFormat();
  return (
    <Stack gap={space.xs}>
      <Text variant="strong" center>
        {notification.restaurantName}
      </Text>
      <Text center color={colors.secondary}>
        {format.seat(notification)}
      </Text>
    </Stack>
  );
}
