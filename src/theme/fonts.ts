// Subpath imports keep the unused weights out of the bundle.
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { ScheherazadeNew_400Regular } from '@expo-google-fonts/scheherazade-new/400Regular';
import { fontFamilies } from './typography';

export const fontAssets = {
  [fontFamilies.regular]: Nunito_500Medium,
  [fontFamilies.medium]: Nunito_600SemiBold,
  [fontFamilies.bold]: Nunito_800ExtraBold,
  [fontFamilies.arabic]: ScheherazadeNew_400Regular,
};
