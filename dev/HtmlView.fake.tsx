import type { HtmlViewProps } from '@/services/htmlView/htmlView';

export function FakeHtmlView(_props: HtmlViewProps): null {
    return null;
}
