import type { ErrorMessages } from '@/i18n/errorMessages';

export const billingErrors = {
    subscription_required: 'This needs a subscription.',
    invalid_purchase: 'The store couldn’t confirm that purchase.',
    purchase_owned_by_other_account: 'That subscription belongs to another Inkfold account.',
    store_unavailable: 'The store isn’t answering. Please try again in a moment.',
} satisfies ErrorMessages;
