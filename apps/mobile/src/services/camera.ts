import type { ComponentType, Ref } from 'react';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface CameraHandle {
  /** Returns JPEG bytes whose longer edge is at most `maxEdgePx`. */
  capturePhoto(maxEdgePx: number): Promise<Uint8Array>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  onBarcode(code: string): void;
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
