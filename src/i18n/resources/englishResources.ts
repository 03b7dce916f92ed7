import { account } from '@/i18n/resources/en/account';
import { auth } from '@/i18n/resources/en/auth';
import { billing } from '@/i18n/resources/en/billing';
import { common } from '@/i18n/resources/en/common';
import { connections } from '@/i18n/resources/en/connections';
import { devices } from '@/i18n/resources/en/devices';
import { errors } from '@/i18n/resources/en/errors';
import { highlights } from '@/i18n/resources/en/highlights';
import { inbox } from '@/i18n/resources/en/inbox';
import { issues } from '@/i18n/resources/en/issues';
import { library } from '@/i18n/resources/en/library';
import { offline } from '@/i18n/resources/en/offline';
import { push } from '@/i18n/resources/en/push';
import { reader } from '@/i18n/resources/en/reader';
import { schedule } from '@/i18n/resources/en/schedule';
import { share } from '@/i18n/resources/en/share';
import { sources } from '@/i18n/resources/en/sources';

/** One namespace for each feature. */
export const englishResources = {
    account,
    auth,
    billing,
    common,
    connections,
    devices,
    errors,
    highlights,
    inbox,
    issues,
    library,
    offline,
    push,
    reader,
    schedule,
    share,
    sources,
};
