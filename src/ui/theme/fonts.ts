import { Fraunces_400Regular_Italic } from '@expo-google-fonts/fraunces/400Regular_Italic';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

import { FONT_FAMILIES } from './typography';

export const FONT_SOURCES = {
  [FONT_FAMILIES.serif]: Fraunces_600SemiBold,
  [FONT_FAMILIES.serifItalic]: Fraunces_400Regular_Italic,
  [FONT_FAMILIES.sans]: Inter_400Regular,
  [FONT_FAMILIES.sansStrong]: Inter_600SemiBold,
  [FONT_FAMILIES.mono]: IBMPlexMono_400Regular,
  [FONT_FAMILIES.monoStrong]: IBMPlexMono_600SemiBold,
};
