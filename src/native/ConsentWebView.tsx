import {type ReactElement, useState} from 'react';
import {WebView} from 'react-native-webview';
import type {WebViewProps} from '../services/device';

/** The library hands any address outside this list to the system, without asking `mayOpen`. */
const EVERY_ORIGIN = ['*'];

/** iOS also asks about frames that a page fills by itself, which load nothing. */
const EMPTY_FRAME = /^about:(blank|srcdoc)$/;

/** Private, so that the next person on this phone finds nobody signed in to a bank. */
export function ConsentWebView({url, label, mayOpen, onError}: WebViewProps): ReactElement {
  const [newWindowUrl, setNewWindowUrl] = useState<string | null>(null);
  return (
    <WebView
      accessibilityLabel={label}
      source={{uri: newWindowUrl ?? url}}
      incognito
      allowsLinkPreview={false}
      allowsBackForwardNavigationGestures
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={request =>
        (!request.isTopFrame && EMPTY_FRAME.test(request.url)) || mayOpen(request.url)
      }
      // Android loads a page unasked if the answer takes a quarter of a second. It may be the return.
      onLoad={({nativeEvent}) => mayOpen(nativeEvent.url)}
      onOpenWindow={({nativeEvent: {targetUrl}}) =>
        mayOpen(targetUrl) && setNewWindowUrl(targetUrl)
      }
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
