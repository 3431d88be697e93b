// Takes the text of a QR code by pasting, in place of a camera.

import type { ReactElement } from 'react';
import type { QrScannerProps } from '../../../src/dependencies/qrScanner';

export function PreviewQrScanner({ onScan }: QrScannerProps): ReactElement {
  return (
    <input
      placeholder="No camera in the preview. Paste a pairing link."
      onChange={event => onScan(event.target.value)}
      style={{
        flex: 1,
        border: 0,
        textAlign: 'center',
        color: 'white',
        background: 'black',
      }}
    />
  );
}
