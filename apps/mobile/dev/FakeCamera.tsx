// PLACEHOLDER
import type { Camera, CameraPermission } from '../src/services/camera';

export class FakeCamera implements Camera {
  getPermission = (): CameraPermission => 'granted';
  requestPermission = async (): Promise<CameraPermission> => 'granted';
  View = (): null => null;
  pickPhoto = async (): Promise<null> => null;
}
