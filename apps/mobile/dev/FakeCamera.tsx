import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Camera, CameraPermission, CameraViewProps } from '../src/services/camera';
import type { Unsubscribe } from '../src/services/device';
import { Icon } from '../src/ui/Icon';

function FakeCameraView({
  camera,
  ref,
  isActive,
  isTorchOn,
  onStarted,
  onBarcode,
  onError,
}: CameraViewProps & { camera: FakeCamera }): ReactElement {
  useImperativeHandle(ref, () => camera);
  useEffect(() => {
    if (isActive) onStarted({ hasTorch: camera.hasTorch });
  }, [camera, isActive, onStarted]);
  useEffect(() => (isActive ? camera.startSession({ isTorchOn, onBarcode, onError }) : undefined));
  return (
    <View style={[StyleSheet.absoluteFill, styles.view]}>
      <Icon name="camera" size={48} />
    </View>
  );
}

type CameraSession = Pick<CameraViewProps, 'isTorchOn' | 'onBarcode' | 'onError'>;

export class FakeCamera implements Camera {
  permission: CameraPermission = 'granted';
  /** The user's answer to the system's permission prompt. */
  promptResult: CameraPermission = 'granted';
  hasTorch = true;
  capturedPhoto = Uint8Array.of(0xff, 0xd8, 0xff, 1);
  /** Null simulates a cancelled picker. */
  pickedPhoto: Uint8Array | null = Uint8Array.of(0xff, 0xd8, 0xff, 2);
  /** Null while the camera is stopped. */
  session: CameraSession | null = null;

  readonly View = (props: CameraViewProps): ReactElement => (
    <FakeCameraView {...props} camera={this} />
  );

  getPermission(): CameraPermission {
    return this.permission;
  }

  async requestPermission(): Promise<CameraPermission> {
    this.permission = this.promptResult;
    return this.permission;
  }

  startSession(session: CameraSession): Unsubscribe {
    this.session = session;
    return () => {
      this.session = null;
    };
  }

  async capturePhoto(_maxEdgePx: number): Promise<Uint8Array> {
    return this.capturedPhoto;
  }

  async pickPhoto(_maxEdgePx: number): Promise<Uint8Array | null> {
    return this.pickedPhoto;
  }
}

const styles = StyleSheet.create({ view: { alignItems: 'center', justifyContent: 'center' } });
