import { useServices } from '../services/services';
import { useSetting } from './useAppStores';

/** Returns a function that opens a page of the server in the browser, in the app's language. */
export function useOpenLegalPage(onError: () => void): (page: 'terms' | 'privacy') => void {
  const { device, network } = useServices();
  const language = useSetting('language');
  return (page) =>
    void device.openUrl(`${network.serverUrl}/${page}?language=${language}`).catch(onError);
}
