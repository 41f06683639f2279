import type {ReactElement} from 'react';
import {Linking} from 'react-native';
import {WebView} from 'react-native-webview';
import type {Browser, WebPageViewProps} from '../Browser';

function WebPageView({
  url,
  returnUrlPrefix,
  onReturn,
  onNavigate,
  onError,
}: WebPageViewProps): ReactElement {
  function shouldStartLoad(request: {url: string}): boolean {
    if (request.url.startsWith(returnUrlPrefix)) {
      onReturn(request.url);
      return false;
    }
    return /^(https?:|about:)/.test(request.url);
  }

  return (
    <WebView
      source={{uri: url}}
      incognito
      startInLoadingState
      setSupportMultipleWindows={false}
      // A URL outside this list would bypass `shouldStartLoad` and open in another app.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onLoad={event => onNavigate(event.nativeEvent.url)}
      onError={() => onError()}
    />
  );
}

export function createBrowser(): Browser {
  return {
    WebPageView,
    async openSystemBrowser(url) {
      await Linking.openURL(url);
    },
    getInitialLink: () => Linking.getInitialURL(),
    subscribeToLinks(listener) {
      const subscription = Linking.addEventListener('url', ({url}) => listener(url));
      return () => subscription.remove();
    },
  };
}
