const BRIDGE_SCRIPT =
    '<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, "*") }</script>';

/** Defines what react-native-webview injects. The script precedes the document's security policy. */
export function insertBridgeScript(html: string): string {
    return html.replace('<head>', `<head>${BRIDGE_SCRIPT}`);
}
