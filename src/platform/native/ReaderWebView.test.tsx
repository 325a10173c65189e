import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import type { ReaderPageHandle } from '../readerHost';
import { ReaderWebView } from './ReaderWebView';

const mockPostMessage = jest.fn();

// Only the native view is replaced. The library's own iOS or Android component still runs.
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({}));
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
    __esModule: true,
    default: 'RNCWebView',
    Commands: { postMessage: (_view: unknown, json: string) => mockPostMessage(json) },
}));

function renderWebView() {
    const ref = createRef<ReaderPageHandle>();
    const onMessage = jest.fn();
    render(<ReaderWebView ref={ref} html="<p>" title="Walden" hasEmbeds onMessage={onMessage} />, {
        createNodeMock: () => ({}),
    });
    return { ref, onMessage };
}

function getNativeView() {
    return screen.UNSAFE_getByProps({ messagingEnabled: true });
}

function emitNativeEvent(handlerName: string, nativeEvent: object = {}) {
    act(() => getNativeView().props[handlerName]({ nativeEvent }));
}

it('passes a message of the app to the native view', () => {
    renderWebView().ref.current!.postMessage('{"type":"stopSpeech"}');
    expect(mockPostMessage).toHaveBeenCalledWith('{"type":"stopSpeech"}');
});

it.each(['https://app.margent/', 'https://app.margent', 'about:blank'])(
    'passes on a message of the page when its URL is reported as %s',
    (url) => {
        const { onMessage } = renderWebView();
        emitNativeEvent('onMessage', { url, data: '{"type":"ready"}' });
        expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
    },
);

it('drops a message of an embedded player', () => {
    const { onMessage } = renderWebView();
    emitNativeEvent('onMessage', { url: 'https://player.example.com', data: '{"type":"ready"}' });
    expect(onMessage).not.toHaveBeenCalled();
});

it('refuses to navigate away from the page', () => {
    renderWebView();
    const { onShouldStartLoadWithRequest } = screen.UNSAFE_getByType(WebView).props;
    expect(onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
});

it('empties the system selection menu once the page has loaded', () => {
    renderWebView();
    emitNativeEvent('onLoadingFinish');
    expect(getNativeView().props.menuItems).toEqual([]);
});

it('replaces the native view when the system ends its process', () => {
    renderWebView();
    const endedView = getNativeView();
    emitNativeEvent(Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone');
    expect(getNativeView() === endedView).toBe(false);
});
