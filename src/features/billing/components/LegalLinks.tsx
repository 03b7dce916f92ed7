import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { InlineAction } from '@/components/InlineAction';
import { openUrl } from '@/navigation/openUrl';
import { useServices } from '@/services/ServicesProvider';

const DOCUMENTS = ['terms', 'privacy'] as const;

/** A centred row of `children`, then the links that both stores require. */
export function LegalLinks({ children }: PropsWithChildren): ReactElement {
    const { t } = useTranslation('billing');
    const { legalUrls } = useServices();

    return (
        <Box
            flexDirection="row"
            flexWrap="wrap"
            alignItems="center"
            justifyContent="center"
            columnGap="xl"
        >
            {children}
            {DOCUMENTS.map((document) => (
                <InlineAction
                    key={document}
                    label={t(`legal.${document}`)}
                    color="onSurfaceVariant"
                    onPress={() => openUrl(legalUrls[document])}
                />
            ))}
        </Box>
    );
}
