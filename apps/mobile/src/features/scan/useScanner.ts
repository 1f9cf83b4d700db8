import type { ScanMode } from '@gout/protocol';
import { useEffect, useRef, useState } from 'react';
import { useLocale } from '../../i18n/LocaleProvider';
import type { CameraHandle } from '../../services/camera';
import { useServices } from '../../services/services';
import { useAppStores } from '../../state/useAppStores';
import {
  getBarcodeOutcome,
  getPhotoOutcome,
  type ScanFailure,
  type ScanOutcome,
} from './scanOutcome';
import { uploadPhoto } from './uploadPhoto';

/** The server decodes a plate at 512 px and a label at 1,600 px. */
const MAX_EDGE_PX: Record<ScanMode, number> = { plate: 1024, ingredients: 1600 };
/** The last barcode is ignored until it has been out of the live view for this long. */
const BARCODE_DEBOUNCE_MS = 3000;

type ScanState = { status: 'idle' | 'capturing' | 'picking' | 'uploading' } | ScanOutcome;

export interface Scanner {
  state: ScanState;
  mode: ScanMode;
  setMode(mode: ScanMode): void;
  /** Cancels a scan in progress and returns to the live view, by default in the same mode. */
  resetScan(mode?: ScanMode): void;
  capturePhoto(cameraHandle: CameraHandle): void;
  pickPhoto(): void;
  handleBarcode(code: string): void;
  handleCameraError(): void;
}

export function useScanner(): Scanner {
  const { camera, clock, device } = useServices();
  const stores = useAppStores();
  const { language } = useLocale();
  const [state, setState] = useState<ScanState>({ status: 'idle' });
  const [mode, setMode] = useState<ScanMode>('plate');
  const abortControllerRef = useRef<AbortController>(null);
  const lastBarcodeRef = useRef({ code: '', seenAtMs: 0 });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function scanPhoto(
    pendingPhoto: Promise<Uint8Array | null>,
    photoFailure: ScanFailure,
  ): Promise<void> {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const [photo] = await Promise.allSettled([pendingPhoto]);
    if (signal.aborted) return;
    if (photo.status === 'rejected') return setState({ status: 'failed', failure: photoFailure });
    if (photo.value === null) return setState({ status: 'idle' });
    setState({ status: 'uploading' });
    const result = await uploadPhoto(stores, photo.value, { mode, language }, signal);
    if (!signal.aborted) setState(getPhotoOutcome(mode, result));
  }

  return {
    state,
    mode,
    setMode,
    resetScan(nextMode = mode) {
      abortControllerRef.current?.abort();
      lastBarcodeRef.current.seenAtMs = clock.getNowMs();
      setMode(nextMode);
      setState({ status: 'idle' });
    },
    capturePhoto(cameraHandle) {
      setState({ status: 'capturing' });
      void scanPhoto(cameraHandle.capturePhoto(MAX_EDGE_PX[mode]), 'cameraError');
    },
    pickPhoto() {
      setState({ status: 'picking' });
      void scanPhoto(camera.pickPhoto(MAX_EDGE_PX[mode]), 'unreadablePhoto');
    },
    handleBarcode(code) {
      if (state.status !== 'idle') return;
      const previous = lastBarcodeRef.current;
      const nowMs = clock.getNowMs();
      lastBarcodeRef.current = { code, seenAtMs: nowMs };
      if (code === previous.code && nowMs - previous.seenAtMs < BARCODE_DEBOUNCE_MS) return;
      device.playHaptic('selection');
      setState(getBarcodeOutcome(code));
    },
    handleCameraError() {
      // A pending photo reports its own failure.
      setState((current) =>
        current.status === 'idle' ? { status: 'failed', failure: 'cameraError' } : current,
      );
    },
  };
}
