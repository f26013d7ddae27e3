import Ionicons from '@expo/vector-icons/Ionicons';
import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { Asset } from 'expo-asset';

import { FONT_FAMILY } from '../../src/theme/typography';

const FONT_BY_WEIGHT = {
  400: Barlow_400Regular,
  500: Barlow_500Medium,
  600: Barlow_600SemiBold,
  700: Barlow_700Bold,
};

/** Registers the fonts that the expo-font plugin embeds in a phone build. */
export async function loadFonts(): Promise<void> {
  const loads = Object.entries(FONT_BY_WEIGHT).map(([weight, assetId]) => {
    const font = new FontFace(FONT_FAMILY, `url("${Asset.fromModule(assetId).uri}")`, { weight });
    document.fonts.add(font);
    return font.load();
  });
  await Promise.all([...loads, Ionicons.loadFont()]);
}
