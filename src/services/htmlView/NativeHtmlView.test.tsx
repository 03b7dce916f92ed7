import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';

import { createQueryClient } from '@/api/queryClient';
import type { HtmlFont, HtmlViewHandle } from '@/services/htmlView/htmlView';
import { NativeHtmlView } from '@/services/htmlView/NativeHtmlView';

const FONTS: HtmlFont[] = [{ family: 'Literata', weight: 400, style: 'normal', asset: 1 }];

const viewRef = createRef<HtmlViewHandle>();
const onMessage = jest.fn();
const postMessage = jest.fn();
const mockReadBase64 = jest.fn(async () => 'Zm9udA==');

function MockWebView({ ref, ...props }: { ref: Ref<HtmlViewHandle> }): ReactElement {
    useImperativeHandle(ref, () => ({ postMessage }));
    return <View testID="web-view" {...props} />;
}

jest.mock('react-native-webview', () => ({ WebView: MockWebView }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ base64: mockReadBase64 })) }));
jest.mock('expo-asset', () => ({
    Asset: {
        fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font.ttf' }) }),
    },
}));

function renderWebView(): ReturnType<typeof screen.findByTestId> {
    render(
        <QueryClientProvider client={createQueryClient()}>
            <NativeHtmlView
                ref={viewRef}
                html="<head></head><p>Text</p>"
                fonts={FONTS}
                isScrollEnabled
                onMessage={onMessage}
            />
        </QueryClientProvider>,
    );
    return screen.findByTestId('web-view');
}

it('embeds the fonts as data URIs', async () => {
    const webView = await renderWebView();

    expect(webView.props.source.html).toContain('url("data:font/ttf;base64,Zm9udA==")');
});

it('shows the document without a font whose file is unreadable', async () => {
    mockReadBase64.mockRejectedValueOnce(new Error('File not found'));

    const webView = await renderWebView();

    expect(webView.props.source.html).toBe('<head><style></style></head><p>Text</p>');
});

it.each([
    ['about:blank', true],
    ['https://example.org/', false],
    ['file:///notes.txt', false],
    ['data:text/html,Text', false],
])('answers a navigation to %s with %s', async (url, isAllowed) => {
    const webView = await renderWebView();

    expect(webView.props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

it('forwards a message from the document', async () => {
    const webView = await renderWebView();

    fireEvent(webView, 'message', { nativeEvent: { data: 'event' } });

    expect(onMessage).toHaveBeenCalledWith('event');
});

it('posts a message to the document', async () => {
    await renderWebView();

    viewRef.current?.postMessage('command');

    expect(postMessage).toHaveBeenCalledWith('command');
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
    'replaces the web view on %s',
    async (eventName) => {
        const webView = await renderWebView();

        fireEvent(webView, eventName);

        expect(screen.getByTestId('web-view')).not.toBe(webView);
    },
);
