import {APP_RETURN_URL, type ConsentResult, type ConsentStart} from '@choba/core/api/consent';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {consentResultIn, mayBrowse} from '../services/consentUrls';
import {useDevice} from '../store/hooks';
import {FullScreen} from './FullScreen';
import {Notice} from './Notice';

type Visit = ConsentStart & {title: string; finish(result: ConsentResult | null): void};

type ConsentBrowser = {
  /** Shows the consent page. Gives what it returned with, or null if the user closed it. */
  open(title: string, start: ConsentStart): Promise<ConsentResult | null>;
  /** Render this anywhere in the screen. */
  element: ReactElement | null;
};

export function useConsentBrowser(): ConsentBrowser {
  const [visit, setVisit] = useState<Visit | null>(null);
  return {
    open: (title, start) =>
      new Promise<ConsentResult | null>(finish => setVisit({...start, title, finish})).finally(() =>
        setVisit(null),
      ),
    element: visit && <ConsentPage {...visit} />,
  };
}

function ConsentPage({url, returnUrl, title, finish}: Visit) {
  const {t} = useTranslation();
  const {WebView, allowsPlainHttp} = useDevice();
  const [failed, setFailed] = useState(false);

  // Card authentication can hand over to another app, which comes back by our own scheme.
  useEffect(() => {
    const links = Linking.addEventListener('url', link => {
      const result = consentResultIn(link.url, APP_RETURN_URL);
      if (result) {
        finish(result);
      }
    });
    return () => links.remove();
  }, [finish]);

  function mayOpen(next: string): boolean {
    const result = consentResultIn(next, returnUrl) ?? consentResultIn(next, APP_RETURN_URL);
    if (result) {
      finish(result);
    }
    return !result && mayBrowse(next, allowsPlainHttp);
  }

  return (
    <FullScreen title={title} onClose={() => finish(null)}>
      {failed || !mayBrowse(url, allowsPlainHttp) ? (
        <Notice
          banner
          tone="bad"
          message={t('pageFailed')}
          action={{label: t('retry'), onPress: () => setFailed(false)}}
        />
      ) : (
        <WebView url={url} label={title} mayOpen={mayOpen} onError={() => setFailed(true)} />
      )}
    </FullScreen>
  );
}
