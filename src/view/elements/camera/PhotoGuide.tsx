import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { BRAND_COLORS } from '../../../design-system';
import { BackgroundLayer } from '../../../design-system/surfaces/BackgroundLayer';
import type { DocumentKind } from '../../../services/api/schema.generated';

export type PhotoSubject = DocumentKind | 'selfie_with_id';

const CARD_OUTLINE = 'M10 36h70q4 0 4 4v40q0 4-4 4h-70q-4 0-4-4v-40q0-4 4-4z';
const OUTLINES: Record<PhotoSubject, string> = {
  id_front: CARD_OUTLINE,
  id_back: CARD_OUTLINE,
  selfie: 'M15 57a30 39 0 0 1 60 0a30 39 0 0 1-60 0z',
  selfie_with_id:
    'M22 44a23 30 0 0 1 46 0a23 30 0 0 1-46 0zM25 80h40q3 0 3 3v24q0 3-3 3h-40q-3 0-3-3v-24q0-3 3-3z',
};
// Extends past the view box, so that it covers a viewfinder of any aspect ratio.
const SCRIM = 'M-500-500h1100v1100h-1100z';

export function PhotoGuide({ subject }: { subject: PhotoSubject }): ReactElement {
  const outline = OUTLINES[subject];
  return (
    <BackgroundLayer>
      <Svg width="100%" height="100%" viewBox="0 0 90 120">
        <Path d={SCRIM + outline} fillRule="evenodd" fill={BRAND_COLORS.ink} fillOpacity={0.55} />
        <Path d={outline} fill="none" stroke={BRAND_COLORS.gold} strokeWidth={0.8} />
      </Svg>
    </BackgroundLayer>
  );
}
