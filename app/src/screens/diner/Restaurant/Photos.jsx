import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Picture } from '../../../components';
import { useWide } from '../../../theme';
import { styles } from './styles';

export function Photos({ name, uris }) {
  const { t } = useTranslation();
  const wide = useWide();
  const [width, setWidth] = useState(0);
  const frame = wide ? styles.widePhoto : styles.photo;
  const band = wide ? styles.widePhotos : styles.photos;
  const photo = (uri, index, style) => (
    <Picture
      key={uri}
      uri={uri}
      label={t('restaurant.photo', { name, number: index + 1, total: uris.length })}
      style={[frame, style]}
    />
  );

  if (uris.length < 2) return <View style={[band, styles.clipped]}>{photo(uris[0], 0)}</View>;
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      role="group"
      aria-label={t('restaurant.photos')}
      style={band}
      contentContainerStyle={styles.photoStrip}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {/* The next photo peeks in, to show that there is one. */}
      {uris.map((uri, index) => photo(uri, index, { width: width * (wide ? 0.5 : 0.88) }))}
    </ScrollView>
  );
}
