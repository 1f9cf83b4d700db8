import { launchImageLibraryAsync } from 'expo-image-picker';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as VisionCameraView,
  CommonResolutions,
  getDefaultCameraDevice,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
  type CameraDevice,
  type CameraRef,
  type PermissionStatus,
} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { Camera, CameraPermission, CameraViewProps } from '../services/camera';
import { consumePhotoFile } from './consumePhotoFile';

const BARCODE_FORMATS: TargetBarcodeFormat[] = ['ean-13', 'ean-8', 'upc-a', 'upc-e'];

const PERMISSIONS_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

function DeviceView({
  ref,
  device,
  isActive,
  isTorchOn,
  onStarted,
  onBarcode,
  onError,
}: CameraViewProps & { device: CameraDevice }): ReactElement {
  const viewRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });
  const barcodeOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) onBarcode(barcode.rawValue);
    },
    // A scanner error affects one frame, and the next frame is scanned again.
    onError() {},
  });

  useImperativeHandle(ref, () => ({
    async capturePhoto(maxEdgePx) {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      return consumePhotoFile(`file://${filePath}`, maxEdgePx);
    },
  }));

  // CameraX rejects a torch request on a stopped camera, and one that a newer request supersedes.
  // The `torchMode` prop would pass those rejections to `onError` as session failures.
  useEffect(() => {
    if (!isRunning || !device.hasTorch) return;
    viewRef.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => {});
  }, [device, isRunning, isTorchOn]);

  return (
    <VisionCameraView
      ref={viewRef}
      device={device}
      outputs={[photoOutput, barcodeOutput]}
      isActive={isActive}
      enableNativeTapToFocusGesture={device.supportsFocusMetering}
      // Android's default SurfaceView is not clipped to the parent's rounded corners.
      implementationMode="compatible"
      onStarted={() => {
        setIsRunning(true);
        onStarted({ hasTorch: device.hasTorch });
      }}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

function BackCameraView(props: CameraViewProps): ReactElement | null {
  const { onError } = props;
  const device = useCameraDevice('back');

  // `device` is undefined both while the device list loads and if there is no back camera.
  useEffect(() => {
    if (device !== undefined) return;
    getDefaultCameraDevice('back').then((defaultDevice) => {
      if (defaultDevice === undefined) onError(new Error('No camera device at position "back"'));
    }, onError);
  }, [device, onError]);

  return device ? <DeviceView {...props} device={device} /> : null;
}

export const nativeCamera: Camera = {
  getPermission: () => PERMISSIONS_BY_STATUS[VisionCamera.cameraPermissionStatus],
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
  View: BackCameraView,
  async pickPhoto(maxEdgePx) {
    // The system picker needs no permission. `asset.uri` is a copy in the cache directory.
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    return asset ? consumePhotoFile(asset.uri, maxEdgePx) : null;
  },
};
