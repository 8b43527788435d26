import { captureRef } from 'react-native-view-shot';
import type { ViewCaptureService } from '../types';
import { writeBase64File } from './files';

export const viewCapture: ViewCaptureService = {
  async captureView(viewRef) {
    // On Android a `tmpfile` result can be in the external cache, which the share sheet cannot read.
    const base64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
    return writeBase64File('capture.png', base64);
  },
};
