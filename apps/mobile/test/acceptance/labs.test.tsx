import { screen } from '@testing-library/react-native';
import { COLORS } from '../../src/ui/tokens';
import { listStoredResults, openLabs } from '../labActions';
import { addLabResult } from '../userActions';

it('acceptance check 6: lab conversion', async () => {
  const services = await openLabs();
  await addLabResult('420', { unit: 'µmol/L' });

  expect(listStoredResults(services)).toMatchObject([{ valueMgDl: 7.06, enteredValue: 420 }]);
  expect(screen.getAllByText('Above target')[0]).toHaveStyle({ color: COLORS.light.moderate });
  const markerY = screen.getByTestId('chartMarker').props.matrix.at(-1);
  expect(markerY).toBeLessThan(screen.getByTestId('chartReferenceLine').props.y1);
});

it('acceptance check 7: lab validation', async () => {
  const services = await openLabs();
  await addLabResult('45');

  expect(screen.getByRole('alert', { name: 'Check the value' })).toBeOnTheScreen();
  expect(listStoredResults(services)).toEqual([]);
});
