import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import IdCard from 'lucide-react-native/icons/id-card';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { DOCUMENT_KINDS } from '../../../../domain/identity';
import {
  Banner,
  Column,
  getColor,
  Icon,
  IconTile,
  ListCard,
  ListRow,
  ListSkeleton,
  RADIUS,
  SIZES,
  SPACING,
} from '../../../design-system';
import type { DocumentUploads } from '../../../hooks/registration/useDocumentUploads';
import { hasErrorCode } from '../../../services/api/ApiError';
import type { DocumentKind } from '../../../services/api/schema.generated';
import { getErrorMessage } from '../../../shared/i18n/getErrorMessage';
import { QueryError } from '../../elements/QueryError';

const KIND_ICONS = { id_front: IdCard, id_back: CreditCard, selfie: ScanFace };
const STATUS_ICONS = {
  missing: { icon: Camera, color: 'accent' },
  uploading: { icon: Upload, color: 'textSecondary' },
  uploaded: { icon: CircleCheck, color: 'success' },
  failed: { icon: CircleAlert, color: 'error' },
} as const;

const Thumbnail = styled.Image`
  width: ${SIZES.iconTile}px;
  height: ${SIZES.iconTile}px;
  border-radius: ${RADIUS.tile}px;
`;

const RowFooter = styled.View`
  margin-bottom: ${SPACING.md}px;
`;

const ProgressTrack = styled(RowFooter)`
  overflow: hidden;
  border-radius: ${RADIUS.pill}px;
  background-color: ${getColor('divider')};
`;

const ProgressFill = styled.View`
  height: ${SPACING.xs}px;
  background-color: ${getColor('accent')};
`;

interface DocumentListProps {
  uploads: DocumentUploads;
  onCapture(kind: DocumentKind): void;
}

function DocumentRow({
  kind,
  uploads,
  onCapture,
}: DocumentListProps & { kind: DocumentKind }): ReactElement {
  const { t } = useTranslation();
  const state = uploads.getState(kind);
  const title = t(`camera.subjects.${kind}.title`);
  const percent = state.status === 'uploading' ? state.percent : 0;

  return (
    <Column>
      <ListRow
        title={title}
        subtitle={t(`register.photos.${state.status}`, { percent })}
        leading={
          state.photo ? (
            <Thumbnail source={{ uri: state.photo.uri }} />
          ) : (
            <IconTile icon={KIND_ICONS[kind]} />
          )
        }
        trailing={<Icon {...STATUS_ICONS[state.status]} />}
        onPress={state.status === 'uploading' ? undefined : () => onCapture(kind)}
      />
      {state.status === 'uploading' && (
        <ProgressTrack
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <ProgressFill style={{ width: `${percent}%` }} />
        </ProgressTrack>
      )}
      {state.status === 'failed' && (
        <RowFooter>
          <Banner
            tone="error"
            title={getErrorMessage(state.error, t)}
            action={
              hasErrorCode(state.error, 'unsupported_photo', 'photo_too_large')
                ? { label: t('camera.retake'), onPress: () => onCapture(kind) }
                : {
                    label: t('register.photos.resend'),
                    onPress: () => uploads.startUpload(kind, state.photo),
                  }
            }
          />
        </RowFooter>
      )}
    </Column>
  );
}

export function DocumentList(listProps: DocumentListProps): ReactElement {
  const { t } = useTranslation();
  const { query } = listProps.uploads;

  if (query.isPending) {
    return <ListSkeleton label={t('common.loading')} rowCount={DOCUMENT_KINDS.length} />;
  }
  if (query.isLoadingError) {
    return <QueryError error={query.error} onRetry={query.refetch} />;
  }
  return (
    <ListCard>
      {DOCUMENT_KINDS.map(kind => (
        <DocumentRow key={kind} kind={kind} {...listProps} />
      ))}
    </ListCard>
  );
}
