import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { fontFiles } from '../assets/fonts';

/** True once text can be drawn. If a font fails to load, the system's takes its place. */
export function useAppFonts() {
  const [loaded, error] = useFonts({ ...fontFiles, ...Ionicons.font });
  return loaded || error !== null;
}
