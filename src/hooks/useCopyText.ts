import { showToast } from '../design-system';
import { useDeviceServices } from './useDeviceServices';

/** Returns a function that copies `text` and shows `confirmation` in a toast. */
export function useCopyText(): (text: string, confirmation: string) => void {
  const { clipboard } = useDeviceServices();
  return (text, confirmation) => {
    clipboard.setText(text);
    showToast(confirmation);
  };
}
