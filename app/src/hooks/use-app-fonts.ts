import interRegular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import interSemiBold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { useFonts } from 'expo-font';

/** True once text may be drawn. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    'Inter-Regular': interRegular,
    'Inter-SemiBold': interSemiBold,
    Ionicons: ionicons,
  });
  return loaded || error !== null;
}
