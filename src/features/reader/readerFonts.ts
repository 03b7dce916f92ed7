import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_700Bold } from '@expo-google-fonts/literata/700Bold';

import type { HtmlFont } from '@/services/htmlView/htmlView';

export const READER_FONTS: HtmlFont[] = [
    { family: 'Literata', weight: 400, style: 'normal', asset: Literata_400Regular },
    { family: 'Literata', weight: 400, style: 'italic', asset: Literata_400Regular_Italic },
    { family: 'Literata', weight: 700, style: 'normal', asset: Literata_700Bold },
    { family: 'Inter', weight: 400, style: 'normal', asset: Inter_400Regular },
    { family: 'Inter', weight: 400, style: 'italic', asset: Inter_400Regular_Italic },
    { family: 'Inter', weight: 600, style: 'normal', asset: Inter_600SemiBold },
];
