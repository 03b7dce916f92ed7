import { useEffect, useRef, useState } from 'react';

import { showToast } from '@/components/toast/showToast';

type FormError = [errorMessage: string | null, setErrorMessage: (message: string | null) => void];

/** Holds a form's inline error. One that arrives after the form closed or unmounted is a toast. */
export function useFormError(isOpen = true): FormError {
    const [errorMessage, setInlineMessage] = useState<string | null>(null);
    const isVisibleRef = useRef(isOpen);

    useEffect(() => {
        isVisibleRef.current = isOpen;
        return () => {
            isVisibleRef.current = false;
        };
    }, [isOpen]);

    function setErrorMessage(message: string | null): void {
        if (message && !isVisibleRef.current) showToast({ message, tone: 'error' });
        else setInlineMessage(message);
    }

    return [errorMessage, setErrorMessage];
}
