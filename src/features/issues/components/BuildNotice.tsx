import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Notice } from '@/components/Notice';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';

interface BuildNoticeProps {
    status: 'building' | 'failed';
}

export function BuildNotice({ status }: BuildNoticeProps): ReactElement {
    const { t } = useTranslation('issues');
    const navigation = useNavigation();

    if (status === 'failed') {
        const openQueue = (): void =>
            navigation.navigate('Tabs', { screen: 'Issue' }, { pop: true });
        return (
            <Notice
                tone="error"
                message={t('issueHistory.buildFailed')}
                action={{ label: t('issueHistory.openQueue'), onPress: openQueue }}
            />
        );
    }

    return (
        <Box
            accessible
            role="progressbar"
            flexDirection="row"
            alignItems="center"
            gap="m"
            padding="m"
            borderRadius="input"
            backgroundColor="accentContainer"
        >
            <Spinner color="accent" />
            <Text variant="controlLabel" color="accent" flex={1}>
                {t('issueHistory.building')}
            </Text>
        </Box>
    );
}
