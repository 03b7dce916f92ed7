import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Issue } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IssueCover } from '@/components/IssueCover';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { BuildNotice } from '@/features/issues/components/BuildNotice';
import { DeliveryNotice } from '@/features/issues/components/DeliveryNotice';
import { getDeliveryStatus, getTargetName } from '@/features/issues/deliveryStatus';
import { formatIssueLength } from '@/features/issues/formatIssueLength';
import { parseCoverDate } from '@/features/issues/parseCoverDate';
import { formatDate, joinMetadata } from '@/i18n/formatters';

const COVER_WIDTH = 72;

interface IssueCardProps {
    issue: Issue;
    onOpenMenu: (issue: Issue) => void;
}

export function IssueCard({ issue, onOpenMenu }: IssueCardProps): ReactElement {
    const { t } = useTranslation('issues');
    const navigation = useNavigation();
    const { title, status, deliveries } = issue;

    return (
        <Card gap="m">
            <Touchable
                role="button"
                onPress={() => navigation.navigate('IssueReader', { issueId: issue.id })}
                flexDirection="row"
                gap="l"
            >
                <IssueCover issueNumber={issue.number} width={COVER_WIDTH} />
                <Box flex={1} gap="xs">
                    <Box marginBottom="xs">
                        <Text variant="itemTitle" marginRight="xxl">
                            {title}
                        </Text>
                        <Text variant="metadata">
                            {joinMetadata([
                                formatDate(parseCoverDate(issue.date), 'short'),
                                formatIssueLength(issue.itemCount, issue.totalMinutes),
                            ])}
                        </Text>
                    </Box>
                    {deliveries.map((delivery) => (
                        <Box
                            key={delivery.target}
                            flexDirection="row"
                            flexWrap="wrap"
                            alignItems="center"
                            justifyContent="space-between"
                            columnGap="s"
                        >
                            <Text>{getTargetName(delivery)}</Text>
                            <StatusChip {...getDeliveryStatus(delivery, status)} />
                        </Box>
                    ))}
                </Box>
            </Touchable>
            {status === 'ready' ? (
                <Box position="absolute" top={0} right={0} padding="xs">
                    <IconButton
                        icon={Ellipsis}
                        variant="plain"
                        color="onSurfaceVariant"
                        accessibilityLabel={t('issueMenu.open', { title })}
                        onPress={() => onOpenMenu(issue)}
                    />
                </Box>
            ) : (
                <BuildNotice status={status} />
            )}
            {deliveries.map(
                (delivery) =>
                    delivery.error && (
                        <DeliveryNotice key={delivery.id} issue={issue} delivery={delivery} />
                    ),
            )}
        </Card>
    );
}
