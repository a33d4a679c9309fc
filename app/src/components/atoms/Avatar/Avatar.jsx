import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { circle, colors, gradients } from '../../../theme';
import { Gradient } from '../Gradient/Gradient';
import { Icon } from '../Icon/Icon';

/** A user's photo, or a figure until there is one. It always stands beside their name. */
export function Avatar({ uri, size = 40 }) {
  return (
    <Gradient aria-hidden colors={gradients.picture} style={[circle(size), { overflow: 'hidden' }]}>
      <Icon name="person" size={size / 2} color={colors.inputBorder} />
      {uri ? (
        <Image
          source={uri}
          alt=""
          accessibilityLabel=""
          recyclingKey={uri}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </Gradient>
  );
}
