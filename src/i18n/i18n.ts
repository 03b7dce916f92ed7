import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { englishResources } from '@/i18n/resources/englishResources';

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common';
        resources: typeof englishResources;
    }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
    // Without Intl.PluralRules, as on Hermes, i18next selects between `_one` and `_other`. That is
    // correct for English; a language with more plural forms needs a polyfill.
    lng: 'en',
    resources: { en: englishResources },
    defaultNS: 'common',
    initAsync: false,
    // React renders strings as text. Code that builds HTML must escape translations itself.
    interpolation: { escapeValue: false },
});
