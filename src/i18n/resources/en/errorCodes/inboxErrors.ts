import type { ErrorMessages } from '@/i18n/errorMessages';

export const inboxErrors = {
    invalid_url: 'That doesn’t look like a web address.',
    file_too_large: 'That file is too large. The limit is 20 MB.',
    unsupported_file_type: 'Choose a PDF, Word (.docx) or text file.',
    file_empty: 'That file is empty.',
    file_encrypted: 'That file is locked with a password. Add a copy without one.',
    file_damaged: 'That file is damaged and can’t be opened.',
    file_scanned: 'That PDF is a scan, with no text to read.',
} satisfies ErrorMessages;
