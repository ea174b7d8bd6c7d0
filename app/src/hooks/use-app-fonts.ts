import interRegular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import interSemiBold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

/** True once text may be drawn. A browser swaps fonts in as they come, so it need not wait. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    'Inter-Regular': interRegular,
    'Inter-SemiBold': interSemiBold,
    Ionicons: ionicons,
  });
  return loaded || error !== null || Platform.OS === 'web';
}
