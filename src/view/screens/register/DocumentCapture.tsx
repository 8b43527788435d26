import { useState, type ReactElement } from 'react';
import { useDocumentUploads } from '../../../hooks/registration/useDocumentUploads';
import type { DocumentKind } from '../../../services/api/schema.generated';
import { PhotoCapture } from '../../elements/camera/PhotoCapture';
import { DocumentList } from './DocumentList';

interface DocumentCaptureProps {
  children(documentList: ReactElement, isComplete: boolean): ReactElement;
}

/** Renders a screen around the list of photos, or the camera in its place while one is taken. */
export function DocumentCapture({ children: renderScreen }: DocumentCaptureProps): ReactElement {
  const uploads = useDocumentUploads();
  const [kind, setKind] = useState<DocumentKind | null>(null);

  if (kind === null) {
    return renderScreen(<DocumentList uploads={uploads} onCapture={setKind} />, uploads.isComplete);
  }
  return (
    <PhotoCapture
      subject={kind}
      onClose={() => setKind(null)}
      onConfirm={photo => {
        uploads.startUpload(kind, photo);
        setKind(null);
      }}
    />
  );
}
