import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CameraCapabilities, CameraHandle } from '../../services/camera';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { ModeSwitch } from './ModeSwitch';
import { SearchButton } from './SearchButton';
import { useIsOnline } from './useIsOnline';
import type { Scanner } from './useScanner';

function useIsScreenVisible(): boolean {
  const { device } = useServices();
  const [isInForeground, setIsInForeground] = useState(true);
  useEffect(() => device.addForegroundListener(setIsInForeground), [device]);
  return useIsFocused() && isInForeground;
}

export function Viewfinder({ scanner }: { scanner: Scanner }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { camera } = useServices();
  const isOnline = useIsOnline();
  const isScreenVisible = useIsScreenVisible();
  const cameraRef = useRef<CameraHandle>(null);
  const [capabilities, setCapabilities] = useState<CameraCapabilities | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { status } = scanner.state;

  function handleBarcode(code: string): void {
    // A barcode printed beside an ingredient list must not interrupt the photo of that list.
    if (scanner.mode === 'plate' || !isOnline) scanner.handleBarcode(code);
  }

  const photoButtons = (
    <View style={layout.row}>
      <Button
        variant="secondary"
        icon="image"
        isIconOnly
        label={t('scan.choosePhoto')}
        isDisabled={status === 'capturing'}
        isBusy={status === 'picking'}
        onPress={scanner.pickPhoto}
      />
      <View style={layout.fill}>
        <Button
          icon="camera"
          label={t('scan.takePhoto')}
          isDisabled={capabilities === null || status === 'picking'}
          isBusy={status === 'capturing'}
          onPress={() => cameraRef.current && scanner.capturePhoto(cameraRef.current)}
        />
      </View>
    </View>
  );

  return (
    <Screen
      title={t('scan.title')}
      footer={isOnline ? photoButtons : <SearchButton variant="primary" />}
    >
      {isOnline ? (
        <ModeSwitch scanner={scanner} />
      ) : (
        <Notice
          icon="wifiOff"
          title={t('scan.failures.offline.title')}
          message={t('scan.offlineBarcodes')}
        />
      )}
      <View style={[styles.liveView, { backgroundColor: colors.surfaceMuted }]}>
        <camera.View
          ref={cameraRef}
          isActive={isScreenVisible && status !== 'picking'}
          isTorchOn={isTorchOn}
          onStarted={setCapabilities}
          onBarcode={handleBarcode}
          onError={scanner.handleCameraError}
        />
        {capabilities?.hasTorch && (
          <Chip
            icon="flashlight"
            label={t('scan.torch')}
            isSelected={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </View>
      {isOnline && (
        <View>
          <Text variant="secondaryLabel" isCentered>
            {t(`scan.hints.${scanner.mode}`)}
          </Text>
          <Text variant="secondary" isCentered>
            {t('scan.privacy')}
          </Text>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  liveView: {
    flexGrow: 1,
    minHeight: 240,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
