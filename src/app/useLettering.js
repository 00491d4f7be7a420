import { useFonts } from 'expo-font';

const FONTS = {
  BowlbyOneSC: require('@expo-google-fonts/bowlby-one-sc/BowlbyOneSC_400Regular.ttf'),
  NunitoBlack: require('@expo-google-fonts/nunito/900Black/Nunito_900Black.ttf'),
  NunitoSemiBold: require('@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf'),
};

/** Whether text can be drawn yet. */
export function useLettering() {
  const [isLoaded, error] = useFonts(FONTS);
  return isLoaded || Boolean(error);
}
