import { useContext } from 'react';
import { ScrollView, View } from 'react-native';
import { colors } from '../../../theme';
import { Gradient } from '../../atoms/Gradient/Gradient';
import { IconBadge } from '../../atoms/IconBadge/IconBadge';
import { Row, Stack } from '../../atoms/Layout/Layout';
import { Overlay } from '../../atoms/Overlay/Overlay';
import { Text } from '../../atoms/Text/Text';
import { ScreenBanner } from '../Screen/ScreenBanner';
import { styles } from './styles';

export function Dialog({ visible = true, tone, icon, title, text, actions, onClose, children }) {
  const banner = useContext(ScreenBanner);
  if (!visible) return null;
  return (
    <Overlay label={title} onClose={onClose} style={styles.stage}>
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
