import { ZenKakuGothicNew_400Regular } from '@expo-google-fonts/zen-kaku-gothic-new/400Regular';
import { ZenKakuGothicNew_700Bold } from '@expo-google-fonts/zen-kaku-gothic-new/700Bold';
import { Asset } from 'expo-asset';
import { FONT_FAMILY } from '@/constants/font';

const FILES = { 400: ZenKakuGothicNew_400Regular, 700: ZenKakuGothicNew_700Bold };

export function loadWebFonts(): void {
  for (const [weight, file] of Object.entries(FILES)) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    document.fonts.add(new FontFace(FONT_FAMILY, source, { weight, display: 'swap' }));
  }
}
