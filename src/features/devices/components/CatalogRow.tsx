import { useNavigation } from '@react-navigation/native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { StatusChip } from '@/components/StatusChip';
import { useCatalogQuery } from '@/features/devices/hooks/catalogQueries';
import { formatDate } from '@/i18n/formatters';

export function CatalogRow(): ReactElement {
    const { t } = useTranslation('devices');
    const navigation = useNavigation();
    const credential = useCatalogQuery().data?.credential;

    function getSubtitle(): string {
        if (!credential) return t('catalog.description');
        if (!credential.lastUsedAt) return t('catalog.unused');
        return t('catalog.lastUsed', { date: formatDate(credential.lastUsedAt, 'short') });
    }

    return (
        <Row
            title={t('catalog.title')}
            subtitle={getSubtitle()}
            tile={LibraryBig}
            trailing={credential && <StatusChip label={t('catalog.on')} tone="success" />}
            hasChevron
            onPress={() => navigation.navigate('LinkCatalog')}
        />
    );
}
