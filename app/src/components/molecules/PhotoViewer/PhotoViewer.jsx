import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../../theme';
import { IconButton } from '../../atoms/IconButton/IconButton';
import { Row, Stack } from '../../atoms/Layout/Layout';
import { Notice } from '../../atoms/Notice/Notice';
import { Overlay } from '../../atoms/Overlay/Overlay';
import { Text } from '../../atoms/Text/Text';
import { styles } from './styles';

const LightButton = (props) => <IconButton color={colors.onPrimary} {...props} />;

/** Fills the window with the `index`th of `uris`. `children` sit above the `action` button. */
export function PhotoViewer({ uris, index, onIndex, onClose, action, children }) {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [failedUri, setFailedUri] = useState(null);
  const uri = uris[index];
  const title = t('reviews.photo', { number: index + 1, total: uris.length });
  const clear = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };

  const arrow = (icon, label, step) =>
    uris.length > 1 && (
      <LightButton
        icon={icon}
        label={label}
        onPress={() => onIndex((index + step + uris.length) % uris.length)}
      />
    );

  return (
    <Overlay label={title} onClose={onClose}>
      <View style={[styles.ground, clear]}>
        <Row between style={styles.bar}>
          <Text role="heading" aria-level={2} variant="strong" color={colors.onPrimary}>
            {title}
          </Text>
          <LightButton icon="close" label={t('common.close')} onPress={() => onClose()} />
        </Row>
        <Image
          source={uri}
          alt={title}
          accessibilityLabel={title}
          contentFit="contain"
          onLoad={() => setFailedUri(null)}
          onError={() => setFailedUri(uri)}
          style={styles.photo}
        />
        <Stack style={styles.bar}>
          {failedUri === uri && <Notice tone="warning" text={t('common.loadFailed')} />}
          {children}
          <Row gap={space.xl} style={styles.controls}>
            {arrow('chevron-back', t('reviews.previousPhoto'), -1)}
            {action}
            {arrow('chevron-forward', t('reviews.nextPhoto'), 1)}
          </Row>
        </Stack>
      </View>
    </Overlay>
  );
}
