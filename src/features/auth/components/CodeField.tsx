import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { Box } from '@/components/Box';
import { FieldError } from '@/components/FieldError';
import { useScrollIntoView } from '@/components/screen/useScrollIntoView';
import { Text } from '@/components/Text';
import { CODE_LENGTH, normalizeCode } from '@/features/auth/signInCode';
import { useIsDarkTheme } from '@/theme/appearanceStore';
import { LIMITED_FONT_SCALE, type ColorName } from '@/theme/theme';

interface CodeFieldProps {
    code: string;
    errorMessage: string | null;
    onChange: (code: string) => void;
}

/** Draws one cell per digit below a single invisible input, so that paste and autofill work. */
export function CodeField({ code, errorMessage, onChange }: CodeFieldProps): ReactElement {
    const { t } = useTranslation('auth');
    const isDark = useIsDarkTheme();
    const fieldRef = useScrollIntoView(true, errorMessage);

    function getBorderColor(index: number): ColorName {
        if (errorMessage) return 'error';
        return index === code.length ? 'onSurface' : 'outline';
    }

    return (
        <Box ref={fieldRef} gap="s">
            <Box flexDirection="row" gap="s">
                {Array.from({ length: CODE_LENGTH }, (_value, index) => (
                    <Box
                        key={index}
                        aria-hidden
                        flex={1}
                        height={60}
                        alignItems="center"
                        justifyContent="center"
                        borderRadius="input"
                        borderWidth={1.5}
                        borderColor={getBorderColor(index)}
                        backgroundColor="surfaceVariant"
                    >
                        <Text variant="headline" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
                            {code[index]}
                        </Text>
                    </Box>
                ))}
                <TextInput
                    aria-label={t('codeEntry.label')}
                    value={code}
                    onChangeText={(text) => onChange(normalizeCode(text))}
                    autoFocus
                    autoComplete="one-time-code"
                    keyboardType="number-pad"
                    keyboardAppearance={isDark ? 'dark' : 'light'}
                    caretHidden
                    style={[StyleSheet.absoluteFill, styles.input]}
                />
            </Box>
            {errorMessage ? <FieldError message={errorMessage} /> : null}
        </Box>
    );
}

const styles = StyleSheet.create({
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    input: { opacity: 0.02, color: 'transparent' },
});
