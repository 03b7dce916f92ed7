import type { HtmlViewProps } from '@/services/htmlView/htmlView';

export function NativeHtmlView(_props: HtmlViewProps): null {
    return null;
}
