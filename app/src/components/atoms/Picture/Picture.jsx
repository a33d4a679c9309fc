import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { centered, colors, gradients } from '../../../theme';
import { Gradient } from '../Gradient/Gradient';
import { Icon } from '../Icon/Icon';

/** A photo over a drawn ground, which shows while it loads or when there is none. */
export function Picture({ uri, label = '', icon = 'restaurant-outline', style }) {
  return (
    <Gradient colors={gradients.picture} style={[centered, { overflow: 'hidden' }, style]}>
      <Icon name={icon} size={36} color={colors.inputBorder} />
      {uri ? (
        <Image
          source={uri}
          alt={label}
          accessibilityLabel={label}
          contentFit="cover"
          recyclingKey={uri}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </Gradient>
  );
}
