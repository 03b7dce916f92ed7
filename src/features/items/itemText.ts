import { getSiteHost } from '@/api/generated/parseLink';
import type { Item } from '@/api/generated/schema';
import { i18n } from '@/i18n/i18n';

const t = i18n.getFixedT(null, 'inbox');

/** Returns where the item came from: "Field Notes", "example.org", "PDF". */
export function getSourceLabel({ sourceTitle, url, fileFormat }: Item): string {
    if (fileFormat && !url) return t(`fileFormats.${fileFormat}`);
    return sourceTitle ?? (url ? getSiteHost(url) : t('unknownSource'));
}

/** Shortens an address for display: "example.org/article". */
export function formatLink(url: string): string {
    return getSiteHost(url) + new URL(url).pathname.replace(/\/$/, '');
}

/** Returns a sentence that says why the item failed. */
export function getFailureMessage({ failureCause }: Pick<Item, 'failureCause'>): string {
    return t(`failures.${failureCause ?? 'internal_error'}.message`);
}
