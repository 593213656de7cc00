import type {ReactElement} from 'react';
import type {WebViewProps} from '../../../src/services/device';

const FILL = {flex: 1, border: 0};

/** A frame's address can be read only on our own origin, which is where the return page is. */
export function FrameView({url, label, mayOpen}: WebViewProps): ReactElement {
  return (
    <iframe
      title={label}
      src={url}
      style={FILL}
      onLoad={({currentTarget: {contentDocument}}) =>
        contentDocument && mayOpen(contentDocument.URL)
      }
    />
  );
}
