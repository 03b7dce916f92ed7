import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '@/components/Box';
import { useScreenInsets } from '@/components/screen/screenInsets';
import type { SheetProps } from '@/components/sheets/useSheet';
import { useSheetAnimation } from '@/components/sheets/useSheetAnimation';
import { contentColumnProps, shadows, useAppTheme } from '@/theme/theme';

interface SheetPanelProps extends SheetProps {
    onExited: () => void;
    hasScrim: boolean;
    header: ReactNode;
    children: ReactNode;
}

/** The backdrop and the sliding panel of a `BottomSheet`. Dragging the header dismisses it. */
export function SheetPanel({
    isOpen,
    onClose,
    onExited,
    hasScrim,
    header,
    children,
}: SheetPanelProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const screenInsets = useScreenInsets();
    const safeAreaInsets = useSafeAreaInsets();
    const animation = useSheetAnimation({ isOpen, onClose, onExited });

    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-safeAreaInsets.bottom}
            onAccessibilityEscape={onClose}
            style={[styles.container, { paddingTop: screenInsets.top }]}
        >
            <Animated.View style={[StyleSheet.absoluteFill, animation.backdropStyle]}>
                <Pressable
                    role="button"
                    aria-label={t('actions.close')}
                    onPress={() => onClose()}
                    style={[styles.backdrop, hasScrim && { backgroundColor: colors.scrim }]}
                />
            </Animated.View>
            <Animated.View
                onLayout={animation.measurePanel}
                style={[styles.panel, animation.panelStyle]}
            >
                <Box
                    flexShrink={1}
                    borderTopLeftRadius="sheet"
                    borderTopRightRadius="sheet"
                    backgroundColor="surface"
                    style={[styles.surface, !isOpen && styles.inert]}
                >
                    <GestureDetector gesture={animation.dragGesture}>
                        <View collapsable={false}>{header}</View>
                    </GestureDetector>
                    <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
                        <Box
                            gap="l"
                            paddingHorizontal="l"
                            style={{ paddingBottom: screenInsets.bottom }}
                        >
                            {children}
                        </Box>
                    </ScrollView>
                </Box>
            </Animated.View>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, justifyContent: 'flex-end' },
    backdrop: { flex: 1 },
    panel: { ...contentColumnProps, flexShrink: 1 },
    surface: { boxShadow: shadows.floating },
    inert: { pointerEvents: 'none' },
});
