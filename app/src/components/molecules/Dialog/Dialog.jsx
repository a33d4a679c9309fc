import { useContext } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../../theme';
import { Gradient } from '../../atoms/Gradient/Gradient';
import { IconBadge } from '../../atoms/IconBadge/IconBadge';
import { Row, Stack } from '../../atoms/Layout/Layout';
import { Overlay } from '../../atoms/Overlay/Overlay';
import { Text } from '../../atoms/Text/Text';
import { ScreenBanner } from '../Screen/ScreenBanner';
import { styles } from './styles';

export function Dialog({ visible = true, tone, icon, title, text, actions, onClose, children }) {
  const banner = useContext(ScreenBanner);
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  const clear = { paddingTop: top + space.lg, paddingBottom: bottom + space.lg };
  return (
    <Overlay label={title} onClose={onClose} style={[styles.stage, clear]}>
      <View style={styles.dialog}>
        <Gradient style={styles.strip} />
        {banner}
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
          <Stack style={styles.intro}>
            {icon && <IconBadge icon={icon} tone={tone} />}
            <Text role="heading" aria-level={2} variant="heading" center>
              {title}
            </Text>
            {text ? (
              <Text center color={colors.secondary}>
                {text}
              </Text>
            ) : null}
          </Stack>
          {children}
          {actions && (
            <Row wrap style={styles.actions}>
              {actions}
            </Row>
          )}
        </ScrollView>
      </View>
    </Overlay>
  );
}
