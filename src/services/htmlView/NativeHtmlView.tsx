import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useImperativeHandle, useReducer, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from '@/services/htmlView/htmlView';
import { useEmbeddedFonts } from '@/services/htmlView/useEmbeddedFonts';

const DOCUMENT_URL = 'about:blank';
/** UIScrollView's normal rate. Android's native prop accepts only a number. */
const DECELERATION_RATE = 0.998;

async function readAssetBase64(asset: number): Promise<string> {
    const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
    return new File(localUri ?? uri).base64();
}

export function NativeHtmlView({
    html,
    fonts,
    isScrollEnabled,
    onMessage,
    ref,
}: HtmlViewProps): ReactElement | null {
    const webViewRef = useRef<WebView>(null);
    const htmlWithFonts = useEmbeddedFonts(html, fonts, readAssetBase64);
    // Android cannot reuse a web view whose content process was killed.
    const [webViewKey, replaceWebView] = useReducer((key: number) => key + 1, 0);

    useImperativeHandle(
        ref,
        () => ({ postMessage: (data) => webViewRef.current?.postMessage(data) }),
        [],
    );

    if (!htmlWithFonts) return null;

    return (
        <WebView
            key={webViewKey}
            ref={webViewRef}
            source={{ html: htmlWithFonts }}
            // The library opens any URL outside this list in the browser, without asking.
            originWhitelist={['*']}
            onShouldStartLoadWithRequest={({ url }) => url === DOCUMENT_URL}
            onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
            onContentProcessDidTerminate={replaceWebView}
            onRenderProcessGone={replaceWebView}
            scrollEnabled={isScrollEnabled}
            decelerationRate={DECELERATION_RATE}
            showsHorizontalScrollIndicator={false}
            automaticallyAdjustContentInsets={false}
            // A link preview would load the remote page.
            allowsLinkPreview={false}
            setBuiltInZoomControls={false}
            textZoom={100}
            style={styles.webView}
        />
    );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
