import { toPng } from 'html-to-image';
import type { ViewCaptureService } from '../../../src/services/device/types';

export const browserViewCapture: ViewCaptureService = {
  async captureView(viewRef) {
    // With react-native-web, the ref of a View is its DOM element.
    const element: unknown = viewRef.current;
    if (!(element instanceof HTMLElement)) {
      throw new TypeError('viewRef must refer to a mounted View');
    }
    return toPng(element, { pixelRatio: 2 });
  },
};
