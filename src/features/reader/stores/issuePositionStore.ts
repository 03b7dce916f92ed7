import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onSessionEnd } from '@/features/auth/stores/sessionStore';

const MAX_ISSUE_COUNT = 200;

interface IssuePositionState {
    /** Most recently read first. */
    entries: { issueId: string; position: number }[];
}

const useIssuePositionStore = create<IssuePositionState>()(
    persist((): IssuePositionState => ({ entries: [] }), {
        name: 'issuePositions',
        storage: createJSONStorage(() => AsyncStorage),
    }),
);

onSessionEnd(() => useIssuePositionStore.setState({ entries: [] }));

export function useIssuePosition(issueId: string): number {
    return useIssuePositionStore(
        ({ entries }) => entries.find((entry) => entry.issueId === issueId)?.position ?? 0,
    );
}

export function saveIssuePosition(issueId: string, position: number): void {
    useIssuePositionStore.setState(({ entries }) => {
        const otherEntries = entries.filter((entry) => entry.issueId !== issueId);
        return { entries: [{ issueId, position }, ...otherEntries].slice(0, MAX_ISSUE_COUNT) };
    });
}
