import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SelectableRow } from '@/components/SelectableRow';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { useSheet } from '@/components/sheets/useSheet';
import { APPEARANCES, setAppearance, useAppearanceStore } from '@/theme/appearanceStore';

const APPEARANCE_ICONS = { system: SunMoon, paper: Sun, dark: Moon };

export function AppearanceRow(): ReactElement {
    const { t } = useTranslation(['account', 'common']);
    const sheet = useSheet();
    const selectedAppearance = useAppearanceStore((state) => state.appearance);

    return (
        <>
            <Row
                title={t('appearance.title')}
                subtitle={t(`common:appearance.${selectedAppearance}`)}
                tile={SunMoon}
                onPress={sheet.open}
            />
            <BottomSheet {...sheet.props} title={t('appearance.title')}>
                <RowGroup>
                    {APPEARANCES.map((appearance) => (
                        <SelectableRow
                            key={appearance}
                            role="radio"
                            title={t(`common:appearance.${appearance}`)}
                            subtitle={t(`appearance.descriptions.${appearance}`)}
                            tile={APPEARANCE_ICONS[appearance]}
                            isSelected={appearance === selectedAppearance}
                            onPress={() => setAppearance(appearance)}
                        />
                    ))}
                </RowGroup>
            </BottomSheet>
        </>
    );
}
