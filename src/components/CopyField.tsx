import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { copyText } from '@/components/copyText';
import { Text } from '@/components/Text';
import { useHasLargeText } from '@/theme/useHasLargeText';

/** Large enough that the button stretches only on a line of its own. */
const VALUE_FLEX_GROW = 1_000;

interface CopyFieldProps {
    /** Names the value in the button's accessibility label: "Copy newsletter address". */
    label: string;
    value: string;
}

/** Where `value` does not fit beside the button, the button moves below it. */
export function CopyField({ label, value }: CopyFieldProps): ReactElement {
    const { t } = useTranslation();
    const hasLargeText = useHasLargeText();

    return (
        <Box
            flexDirection="row"
            flexWrap="wrap"
            alignItems="center"
            padding="xs"
            borderRadius="button"
            backgroundColor="surfaceVariant"
        >
            <Text
                // A selection would include the inserted line break.
                selectable={!hasLargeText}
                variant="code"
                flexGrow={VALUE_FLEX_GROW}
                maxWidth="100%"
                paddingVertical="s"
                paddingLeft="s"
                paddingRight="xs"
            >
                {hasLargeText ? value.replace('@', '\n@') : value}
            </Text>
            <Box flexGrow={1}>
                <Button
                    label={t('actions.copy')}
                    accessibilityLabel={t('clipboard.copyValue', { label })}
                    icon={Copy}
                    isCompact
                    onPress={() => copyText(value)}
                />
            </Box>
        </Box>
    );
}
