import type { ComponentType, Ref } from 'react';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface CameraHandle {
  /** Returns upright JPEG bytes whose longer edge is at most `maxEdgePx`. */
  capturePhoto(maxEdgePx: number): Promise<Uint8Array>;
}

export interface CameraCapabilities {
  hasTorch: boolean;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** Called each time that the camera starts. `capturePhoto` rejects before that. */
  onStarted(capabilities: CameraCapabilities): void;
  /** Called for every frame that contains a product barcode. */
  onBarcode(code: string): void;
  /** Called if the device has no camera or the camera session fails. */
  onError(error: Error): void;
}

export interface Camera {
  getPermission(): CameraPermission;
  requestPermission(): Promise<CameraPermission>;
  /** The live view. It fills its parent. */
  View: ComponentType<CameraViewProps>;
  /** Like `capturePhoto`, from the photo library. Resolves with null if the user cancels. */
  pickPhoto(maxEdgePx: number): Promise<Uint8Array | null>;
}
