import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

// PLACEHOLDER
export function LabResultEditorScreen(): ReactElement {
  return <Screen />;
}
