import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space, useWide } from '../../../theme';
import { IconButton } from '../../atoms/IconButton/IconButton';
import { Row, Stack } from '../../atoms/Layout/Layout';
import { Overlay } from '../../atoms/Overlay/Overlay';
import { Text } from '../../atoms/Text/Text';
import { ScreenBanner } from '../Screen/ScreenBanner';
import { styles } from './styles';

/** Sits on the bottom edge of a phone, and in the middle of a wide window. */
export function Sheet({ visible = true, ...sheet }) {
  return visible ? <OpenSheet {...sheet} /> : null;
}

function OpenSheet({ title, subtitle, actions, onClose, Panel = View, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const banner = useContext(ScreenBanner);
  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={[styles.stage, wide && styles.wideStage, { paddingTop: insets.top + space.xl }]}
    >
      <Panel style={[styles.sheet, wide ? styles.floating : { paddingBottom: insets.bottom }]}>
        <Row style={styles.head}>
          <Stack gap={space.xs} style={styles.titles}>
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            {subtitle ? <Text color={colors.secondary}>{subtitle}</Text> : null}
          </Stack>
          <IconButton
            icon="close"
            color={colors.secondary}
            label={t('common.close')}
            onPress={() => onClose()}
          />
        </Row>
        {banner}
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
          {children}
        </ScrollView>
        {actions && (
          <Row wrap style={styles.actions}>
            {actions}
          </Row>
        )}
      </Panel>
    </Overlay>
  );
}
