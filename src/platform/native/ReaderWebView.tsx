import { type FC, useImperativeHandle, useRef, useState } from 'react';
import { WebView, type WebViewMessageEvent, type WebViewProps } from 'react-native-webview';

import type { ReaderPageViewProps } from '../readerHost';

/** Never requested. YouTube requires an https referrer that names the app's bundle identifier. */
const PAGE_ORIGIN = 'https://app.margent';
/**
 * An empty `menuItems` hides the system's selection menu, which would cover ours. iOS applies the
 * prop only when it changes, and its default is empty, so it holds this item until the page loads.
 */
const INITIAL_MENU_ITEMS = [{ key: 'initial', label: '' }];

// The name 'normal' is converted only on iOS, and Android's native prop takes a number.
const NORMAL_DECELERATION_RATE = 0.998;

function isPageUrl(url: string): boolean {
    return [PAGE_ORIGIN, `${PAGE_ORIGIN}/`, 'about:blank'].includes(url);
}

/** Only iOS reports the requests of frames, which the page's content security policy limits. */
const shouldStartLoad: WebViewProps['onShouldStartLoadWithRequest'] = ({ url, isTopFrame }) =>
    isTopFrame === false || isPageUrl(url);

export const ReaderWebView: FC<ReaderPageViewProps> = ({ ref, html, onMessage }) => {
    const webViewRef = useRef<WebView>(null);
    const [instance, setInstance] = useState({ key: 0, hasLoaded: false });
    useImperativeHandle(
        ref,
        () => ({ postMessage: (json) => webViewRef.current?.postMessage(json) }),
        [],
    );

    const handleMessage = ({ nativeEvent: { url, data } }: WebViewMessageEvent): void => {
        // Both platforms also expose the message handler to embedded players.
        const isFromEmbed = url.startsWith('http') && !isPageUrl(url);
        if (!isFromEmbed) onMessage(data);
    };
    // The system ends the page's process when memory is short. Android cannot reuse such a view.
    const handleProcessEnd = (): void => setInstance({ key: instance.key + 1, hasLoaded: false });

    return (
        <WebView
            key={instance.key}
            ref={webViewRef}
            source={{ html, baseUrl: `${PAGE_ORIGIN}/` }}
            // The library opens each URL outside this list in another app, without asking.
            originWhitelist={['*']}
            onShouldStartLoadWithRequest={shouldStartLoad}
            onMessage={handleMessage}
            onLoadEnd={() => setInstance({ key: instance.key, hasLoaded: true })}
            onContentProcessDidTerminate={handleProcessEnd}
            onRenderProcessGone={handleProcessEnd}
            menuItems={instance.hasLoaded ? [] : INITIAL_MENU_ITEMS}
            decelerationRate={NORMAL_DECELERATION_RATE}
            allowsInlineMediaPlayback
            allowsFullscreenVideo
            allowsLinkPreview={false}
            mediaPlaybackRequiresUserAction={false}
            automaticallyAdjustContentInsets={false}
            // The reader's own font size follows the system's; scaling again would misalign PDF text.
            textZoom={100}
            style={{ backgroundColor: 'transparent' }}
        />
    );
};
