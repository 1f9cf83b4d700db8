import type { Food } from '@gout/catalog';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../routes';
import { useServices } from '../../services/services';
import { useIsPremium } from '../../state/useAppStores';
import { Button } from '../../ui/Button';
import { LoadingState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { CameraUnavailable } from './CameraUnavailable';
import { CandidateList } from './CandidateList';
import { FailureResult } from './FailureResult';
import { LabelResult } from './LabelResult';
import { ProductResult } from './ProductResult';
import { useCameraPermission } from './useCameraPermission';
import { useScanner } from './useScanner';
import { Viewfinder } from './Viewfinder';

export function ScanScreen({ navigation, route }: StackScreenProps<'Scan'>): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const isPremium = useIsPremium();
  const isFocused = useIsFocused();
  const permission = useCameraPermission();
  const scanner = useScanner();
  const { state } = scanner;

  useEffect(() => {
    if (isFocused && !isPremium) navigation.replace('Paywall');
  }, [isFocused, isPremium, navigation]);

  function openFood(food: Food): void {
    navigation.navigate('FoodDetail', { foodId: food.id, logDate: route.params.logDate });
  }

  function scanIngredients(): void {
    scanner.resetScan('ingredients');
  }

  if (permission === 'undetermined') {
    return (
      <Screen title={t('scan.title')}>
        <LoadingState message={t('scan.permission.pending')} />
      </Screen>
    );
  }
  if (state.status === 'idle' || state.status === 'capturing' || state.status === 'picking') {
    if (permission === 'granted') return <Viewfinder scanner={scanner} />;
    return (
      <CameraUnavailable
        scanner={scanner}
        title={t('scan.permission.title')}
        message={t('scan.permission.message')}
      >
        <Button
          label={t('scan.permission.openSettings')}
          onPress={() => void device.openSystemSettings()}
        />
      </CameraUnavailable>
    );
  }
  if (state.status === 'failed' && state.failure === 'cameraError') {
    return (
      <CameraUnavailable
        scanner={scanner}
        title={t('scan.failures.cameraError.title')}
        message={t('scan.failures.cameraError.message')}
      >
        <Button label={t('scan.scanAgain')} onPress={scanner.resetScan} />
      </CameraUnavailable>
    );
  }

  const resetLabel = t(state.status === 'uploading' ? 'common.cancel' : 'scan.scanAgain');
  return (
    <Screen
      title={t('scan.title')}
      footer={<Button variant="secondary" label={resetLabel} onPress={scanner.resetScan} />}
    >
      {state.status === 'uploading' && <LoadingState message={t('scan.scanning')} />}
      {state.status === 'matched' && (
        <CandidateList candidates={state.candidates} onPressFood={openFood} />
      )}
      {state.status === 'label' && <LabelResult reading={state.reading} />}
      {state.status === 'product' && (
        <ProductResult
          product={state.product}
          onPressFood={openFood}
          onScanIngredients={scanIngredients}
        />
      )}
      {state.status === 'failed' && (
        <FailureResult failure={state.failure} onScanIngredients={scanIngredients} />
      )}
    </Screen>
  );
}
