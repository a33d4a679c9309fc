import { View } from 'react-native';
import { colors, gradients } from '../../../theme';
import { Gradient } from '../Gradient/Gradient';
import { Icon } from '../Icon/Icon';
import { styles } from './styles';

/** The blue-violet ground of sign-in and the splash. */
export function Wash({ style, children }) {
  return (
    <Gradient colors={gradients.wash} end={{ x: 0.3, y: 1 }} style={[styles.wash, style]}>
      {children}
    </Gradient>
  );
}

export function Logo() {
  return (
    <View style={styles.logo}>
      <Icon name="restaurant" size={44} color={colors.primary} />
    </View>
  );
}
