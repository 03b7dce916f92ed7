import Rss from 'lucide-react-native/icons/rss';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/getErrorMessage';
import { OnlineButton } from '@/components/OnlineButton';
import { useFormError } from '@/components/useFormError';
import { LinkField } from '@/features/items/components/LinkField';
import { useFollowFeedMutation } from '@/features/sources/hooks/sourceMutations';
import { setFeedDraft, useFeedDraft } from '@/features/sources/stores/feedDraftStore';

interface FollowFeedFormProps {
    onFollowed: () => void;
}

/** The content of a sheet. The server resolves a site's address to its feed. */
export function FollowFeedForm({ onFollowed }: FollowFeedFormProps): ReactElement {
    const { t } = useTranslation('sources');
    const address = useFeedDraft();
    const followMutation = useFollowFeedMutation();
    const [errorMessage, setErrorMessage] = useFormError();

    function submitAddress(): void {
        if (followMutation.isPending) return;
        if (!address.trim()) return setErrorMessage(t('follow.required'));

        setErrorMessage(null);
        followMutation
            .mutateAsync(address, { onSuccess: () => onFollowed() })
            .catch((error) => setErrorMessage(getErrorMessage(error)));
    }

    return (
        <>
            <LinkField
                label={t('follow.label')}
                icon={Rss}
                placeholder={t('follow.label')}
                hint={t('follow.hint')}
                value={address}
                onChangeText={setFeedDraft}
                errorMessage={errorMessage}
                onChangeErrorMessage={setErrorMessage}
                onSubmitEditing={submitAddress}
            />
            <OnlineButton
                label={t('follow.submit')}
                isLoading={followMutation.isPending}
                onPress={submitAddress}
            />
        </>
    );
}
