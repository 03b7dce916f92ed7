import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import { Screen } from '@/components/screen/Screen';
import { ErrorState } from '@/components/states/ErrorState';

interface ErrorBoundaryState {
    error: Error | null;
}

interface RecoveryScreenProps {
    error: Error;
    onRetry: () => void;
}

/** Offers Retry after a rendering error, which would otherwise terminate a release build. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
    override state: ErrorBoundaryState = { error: null };

    static getDerivedStateFromError(error: Error): ErrorBoundaryState {
        return { error };
    }

    override render(): ReactNode {
        const { error } = this.state;
        if (!error) return this.props.children;
        return <RecoveryScreen error={error} onRetry={() => this.setState({ error: null })} />;
    }
}

function RecoveryScreen({ error, onRetry }: RecoveryScreenProps): ReactElement {
    const queryClient = useQueryClient();

    function retryWithFreshData(): void {
        // Persisted data that caused the error would cause it again at every launch.
        if (onlineManager.isOnline()) queryClient.removeQueries();
        onRetry();
    }

    return (
        <Screen>
            <ErrorState error={error} onRetry={retryWithFreshData} />
        </Screen>
    );
}
