import { create } from 'zustand';

import { onSessionEnd } from '@/features/auth/stores/sessionStore';

const useFeedDraftStore = create(() => ({ address: '' }));

/** Returns the typed feed address. It outlasts the sheet, so an accidental dismissal loses nothing. */
export function useFeedDraft(): string {
    return useFeedDraftStore((state) => state.address);
}

export function setFeedDraft(address: string): void {
    useFeedDraftStore.setState({ address });
}

/** Keeps a different address, which the user has typed since submitting `followedAddress`. */
export function clearFeedDraft(followedAddress: string): void {
    if (useFeedDraftStore.getState().address === followedAddress) setFeedDraft('');
}

onSessionEnd(() => setFeedDraft(''));
