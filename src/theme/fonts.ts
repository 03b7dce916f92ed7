import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { Literata_700Bold } from '@expo-google-fonts/literata/700Bold';
import { Platform } from 'react-native';

/** Each weight is its own family, because Android ignores `fontWeight` for a loaded font. */
export const fontFamilies = {
    sans: 'Inter-Regular',
    sansMedium: 'Inter-Medium',
    sansSemiBold: 'Inter-SemiBold',
    serif: 'Literata-Regular',
    serifSemiBold: 'Literata-SemiBold',
    serifBold: 'Literata-Bold',
    monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
} as const;

export const fontAssets = {
    [fontFamilies.sans]: Inter_400Regular,
    [fontFamilies.sansMedium]: Inter_500Medium,
    [fontFamilies.sansSemiBold]: Inter_600SemiBold,
    [fontFamilies.serif]: Literata_400Regular,
    [fontFamilies.serifSemiBold]: Literata_600SemiBold,
    [fontFamilies.serifBold]: Literata_700Bold,
};
