// Scans the bike's QR code. Without a camera, it points to the fields below it.

import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import type { CameraUnavailableReason } from '../../dependencies/qrScanner';
import { type PairingCodes, parsePairingLink } from '../../helpers/pairingLink';
import { AppText } from '../base/AppText';
import { Button } from '../base/Button';
import { Card } from '../base/Card';
import { Notice } from '../base/Notice';

type ScannerStatus =
  'idle' | 'scanning' | 'unrecognizedCode' | CameraUnavailableReason;

interface PairingScannerProps {
  onScan(codes: PairingCodes): void;
}

export function PairingScanner({ onScan }: PairingScannerProps): ReactElement {
  const { QrScanner, systemUi } = useAppDependencies();
  const [status, setStatus] = useState<ScannerStatus>('idle');

  function handleScan(text: string): void {
    const codes = parsePairingLink(text);
    setStatus(codes ? 'idle' : 'unrecognizedCode');
    if (codes) {
      onScan(codes);
    }
  }

  function startScanning(): void {
    Keyboard.dismiss();
    setStatus('scanning');
  }

  if (status === 'scanning' || status === 'unrecognizedCode') {
    return (
      <>
        <Card isPadded={false} style={styles.viewfinder}>
          <QrScanner onScan={handleScan} onUnavailable={setStatus} />
        </Card>
        <AppText
          variant="caption"
          color={status === 'scanning' ? 'textSecondary' : 'warning'}
          isCentered
        >
          {status === 'scanning'
            ? "Point the camera at your bike's QR code."
            : "That isn't a Spokewatch bike code. Try another one."}
        </AppText>
        <Button
          label="Stop scanning"
          variant="secondary"
          onPress={() => setStatus('idle')}
        />
      </>
    );
  }
  return (
    <>
      <Button
        label="Scan QR code"
        icon={ScanLine}
        variant="secondary"
        onPress={startScanning}
      />
      {status === 'permissionDenied' && (
        <Notice
          icon={CameraOff}
          tone="warning"
          message="Camera access is off. Type the codes below, or allow the camera in Settings."
          action={{ label: 'Open settings', onPress: systemUi.openSettings }}
        />
      )}
      {status === 'cameraFailed' && (
        <Notice
          icon={CameraOff}
          tone="warning"
          message="The camera isn't available. Type the codes below."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { aspectRatio: 4 / 3 },
});
