import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { PinPlot, viewOf } from '../../../components';
import { useOnline } from '../../../hooks';
import { nativeMapView } from '../../../services/nativeMap';

const CLOSEST_ZOOM = 17;
const VIEW_ONLY = { myLocationButtonEnabled: false, mapToolbarEnabled: false };

function SystemMap({ MapView, places, size, onSelect }) {
  const { centre, degreesAPoint } = viewOf(places, size);
  const coordinatesOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
  // At zoom 0 the world is as wide as the view on iOS, and 256 points wide on Android.
  const worldWidth = Platform.OS === 'ios' ? Math.min(size.width, size.height) : 256;
  const zoom = Math.min(Math.log2(360 / (degreesAPoint * worldWidth)), CLOSEST_ZOOM);
  return (
    <MapView
      style={{ flex: 1 }}
      cameraPosition={{ coordinates: coordinatesOf(centre), zoom }}
      uiSettings={VIEW_ONLY}
      markers={places.map((place) => ({
        id: place.id,
        title: place.name,
        coordinates: coordinatesOf(place),
      }))}
      onMarkerClick={(marker) => onSelect?.(places.find(({ id }) => id === marker.id))}
    />
  );
}

/** The system's map where there is one and it can load its streets, and plotted pins elsewhere. */
export function RestaurantMap({ height, style, ...map }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const MapView = useOnline() ? nativeMapView() : null;
  const Drawing = MapView ? SystemMap : PinPlot;
  return (
    <View
      role="group"
      aria-label={t('map.title')}
      style={[{ height, overflow: 'hidden' }, style]}
      onLayout={({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last)}
    >
      {width > 0 && <Drawing {...map} MapView={MapView} size={{ width, height }} />}
    </View>
  );
}
