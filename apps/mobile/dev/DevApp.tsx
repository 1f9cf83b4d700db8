import type { ReactElement } from 'react';
import { App } from '../src/app/App';
import type { FakeServices } from './createFakeServices';
import { DialogHost } from './FakeDialogs';

/** The real App, with the dialogs that the operating system would draw. */
export function DevApp({ services }: { services: FakeServices }): ReactElement {
  return (
    <>
      <App services={services} />
      <DialogHost dialogs={services.dialogs} />
    </>
  );
}
