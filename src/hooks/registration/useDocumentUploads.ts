import { queryOptions, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { DOCUMENT_KINDS } from '../../../domain/identity';
import { listDocuments, uploadDocument } from '../../services/api/registration';
import type { DocumentKind, IdentityDocument } from '../../services/api/schema.generated';
import type { Photo } from '../../services/device/types';

type DocumentState =
  | { status: 'missing' | 'uploaded'; photo?: Photo }
  | { status: 'uploading'; photo: Photo; percent: number }
  | { status: 'failed'; photo: Photo; error: unknown };

export interface DocumentUploads {
  query: UseQueryResult<IdentityDocument[]>;
  isComplete: boolean;
  getState(kind: DocumentKind): DocumentState;
  startUpload(kind: DocumentKind, photo: Photo): Promise<void>;
}

const documentsQuery = queryOptions({ queryKey: ['documents'], queryFn: listDocuments });

/** Combines the photos that the server has with this screen's uploads, which run independently. */
export function useDocumentUploads(): DocumentUploads {
  const queryClient = useQueryClient();
  const query = useQuery(documentsQuery);
  const [uploads, setUploads] = useState<Partial<Record<DocumentKind, DocumentState>>>({});

  function getState(kind: DocumentKind): DocumentState {
    const isStored = query.data?.some(document => document.kind === kind);
    return uploads[kind] ?? { status: isStored ? 'uploaded' : 'missing' };
  }

  function setState(kind: DocumentKind, state: DocumentState): void {
    setUploads(current => ({ ...current, [kind]: state }));
  }

  async function startUpload(kind: DocumentKind, photo: Photo): Promise<void> {
    // axios throttles progress events, so one can arrive after the request has ended.
    const onProgress = (percent: number): void =>
      setUploads(current => ({ ...current, [kind]: { ...current[kind], percent } }));

    setState(kind, { status: 'uploading', photo, percent: 0 });
    try {
      const document = await uploadDocument(kind, { photo, onProgress });
      queryClient.setQueryData(documentsQuery.queryKey, (documents = []) => [
        ...documents.filter(stored => stored.kind !== kind),
        document,
      ]);
      setState(kind, { status: 'uploaded', photo });
    } catch (error) {
      setState(kind, { status: 'failed', photo, error });
    }
  }

  const isComplete = DOCUMENT_KINDS.every(kind => getState(kind).status === 'uploaded');
  return { query, isComplete, getState, startUpload };
}
