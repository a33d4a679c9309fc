import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../../theme';
import { Gradient } from '../../atoms/Gradient/Gradient';
import { IconButton } from '../../atoms/IconButton/IconButton';
import { Row } from '../../atoms/Layout/Layout';
import { Text } from '../../atoms/Text/Text';
import { styles } from './styles';

export function Header({ title, subtitle, onBack, action }) {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <Gradient style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <Row style={styles.bar}>
        <View style={styles.side}>
          {onBack && (
            <IconButton
              frosted
              icon="chevron-back"
              label={t('common.back')}
              onPress={() => onBack()}
            />
          )}
        </View>
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="heading"
            center
            color={colors.ink}
            numberOfLines={2}
            style={!onBack && styles.tabTitle}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" center color={colors.ink} numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View style={styles.side}>{action}</View>
      </Row>
    </Gradient>
  );
}
