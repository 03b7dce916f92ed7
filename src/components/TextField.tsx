import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Box } from '@/components/Box';
import { FieldError } from '@/components/FieldError';
import { Icon } from '@/components/Icon';
import { InlineAction } from '@/components/InlineAction';
import type { LabeledAction } from '@/components/labeledAction';
import { useScrollIntoView } from '@/components/screen/useScrollIntoView';
import { Text } from '@/components/Text';
import { useIsDarkTheme } from '@/theme/appearanceStore';
import { textVariants } from '@/theme/textVariants';
import { useAppTheme } from '@/theme/theme';

interface TextFieldProps extends TextInputProps {
    label: string;
    /** Keeps `label` for screen readers only, where a title already names the field. */
    isLabelHidden?: boolean;
    icon?: LucideIcon;
    action?: LabeledAction;
    hint?: string;
    errorMessage?: string | null;
    ref?: Ref<TextInput>;
}

export function TextField({
    label,
    isLabelHidden = false,
    icon,
    action,
    hint,
    errorMessage,
    style,
    onFocus,
    onBlur,
    ...inputProps
}: TextFieldProps): ReactElement {
    const { colors } = useAppTheme();
    const isDark = useIsDarkTheme();
    const [isFocused, setIsFocused] = useState(false);
    const fieldRef = useScrollIntoView(isFocused, errorMessage);
    const validBorderColor = isFocused ? 'onSurface' : 'outline';

    return (
        <Box ref={fieldRef} gap="s">
            {!isLabelHidden && (
                <Text aria-hidden variant="controlLabel">
                    {label}
                </Text>
            )}
            <Box
                flexDirection="row"
                alignItems="center"
                gap="m"
                paddingHorizontal="m"
                borderRadius="input"
                borderWidth={1.5}
                borderColor={errorMessage ? 'error' : validBorderColor}
                backgroundColor="surfaceVariant"
            >
                {icon && <Icon icon={icon} size={18} />}
                <TextInput
                    aria-label={label}
                    placeholderTextColor={colors.onSurfaceVariant}
                    cursorColor={colors.accent}
                    selectionHandleColor={colors.accent}
                    // iOS derives a translucent highlight from this colour; Android paints it as is.
                    selectionColor={Platform.OS === 'ios' ? colors.accent : colors.track}
                    keyboardAppearance={isDark ? 'dark' : 'light'}
                    style={[
                        styles.input,
                        inputProps.multiline && styles.multilineInput,
                        { color: colors.onSurface },
                        style,
                    ]}
                    onFocus={(event) => {
                        setIsFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                    {...inputProps}
                />
                {action && <InlineAction {...action} />}
            </Box>
            {errorMessage ? <FieldError message={errorMessage} /> : null}
            {hint && !errorMessage ? <Text variant="metadata">{hint}</Text> : null}
        </Box>
    );
}

const { fontFamily, fontSize } = textVariants.defaults;

const styles = StyleSheet.create({
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 48,
        padding: 0,
        fontFamily,
        fontSize,
        // The container's border shows the focus.
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    multilineInput: { minHeight: 104, paddingVertical: 12, textAlignVertical: 'top' },
});
