import { Linking } from 'react-native';

import { useServices } from './app-context';

/** Returns a function that opens a URL in the browser, and tells the user when that fails. */
export function useOpenUrl(): (url: string) => void {
  const { dialogs } = useServices();
  return (url) => {
    Linking.openURL(url).catch(() => dialogs.showToast('Could not open the browser', 'error'));
  };
}
