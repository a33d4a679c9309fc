import { StyleSheet } from 'react-native';
import { centered, radii, space } from '../../../theme';

const CHAIR = 5;
const lying = { position: 'absolute', left: '28%', right: '28%', height: CHAIR };
const standing = { position: 'absolute', top: '26%', bottom: '26%', width: CHAIR };
const round = (...corners) =>
  Object.fromEntries(corners.map((corner) => [`border${corner}Radius`, CHAIR]));

export const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
  cell: { padding: space.xs },
  tile: { flexGrow: 1, padding: CHAIR + 1, borderRadius: radii.input, outlineOffset: 1 },
  table: { ...centered, flexGrow: 1, minHeight: 76, borderWidth: 2, borderRadius: radii.input },
  selected: { borderWidth: 3 },
  caption: { justifyContent: 'center', paddingHorizontal: space.xs },
  chairTop: { ...lying, top: 0, ...round('TopLeft', 'TopRight') },
  chairBottom: { ...lying, bottom: 0, ...round('BottomLeft', 'BottomRight') },
  chairLeft: { ...standing, left: 0, ...round('TopLeft', 'BottomLeft') },
  chairRight: { ...standing, right: 0, ...round('TopRight', 'BottomRight') },
});
