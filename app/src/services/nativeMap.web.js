export const nativeMapView = () => null;
