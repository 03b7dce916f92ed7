import { useCallback, useState } from 'react';

export interface SheetProps {
    isOpen: boolean;
    /** Asks the owner to set `isOpen` to false. */
    onClose: () => void;
}

interface SheetController<Value> {
    /** The argument of the last `open` call. It remains set while the sheet animates out. */
    value: Value | undefined;
    open: (value: Value) => void;
    close: () => void;
    props: SheetProps;
}

/** Holds the state of a sheet: `<ActionSheet {...sheet.props} />`. */
export function useSheet<Value = void>(): SheetController<Value> {
    const [isOpen, setIsOpen] = useState(false);
    const [value, setValue] = useState<Value>();

    const open = useCallback((nextValue: Value) => {
        setValue(() => nextValue);
        setIsOpen(true);
    }, []);
    const close = useCallback(() => setIsOpen(false), []);

    return { value, open, close, props: { isOpen, onClose: close } };
}
