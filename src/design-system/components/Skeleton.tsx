import type { ReactElement } from 'react';
import { useWindowDimensions, type DimensionValue } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Card, ListCard } from '../surfaces/Card';
import { getMaxFontScale, RADIUS, SIZES, TYPOGRAPHY, type TextVariant } from '../tokens';
import { Column, Row } from './Flex';
import { Pulse } from './Pulse';
import { SectionLabelRow } from './SectionLabel';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height,
  radius = RADIUS.badge,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();

  return <Pulse style={{ width, height, borderRadius: radius, backgroundColor: colors.divider }} />;
}

interface TextSkeletonProps {
  variant: TextVariant;
  width: DimensionValue;
}

/** Takes the height of one line of `variant` at the system's text size. */
export function TextSkeleton({ variant, width }: TextSkeletonProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, getMaxFontScale(variant));
  const { fontSize, lineHeight } = TYPOGRAPHY[variant];

  return (
    <Column justify="center" style={{ width, height: lineHeight * fontScale }}>
      <Skeleton height={fontSize * fontScale} />
    </Column>
  );
}

interface ListSkeletonProps {
  label: string;
  rowCount?: number;
  hasSectionLabel?: boolean;
}

export function ListSkeleton({
  label,
  rowCount = 4,
  hasSectionLabel = false,
}: ListSkeletonProps): ReactElement {
  return (
    <Column accessible role="progressbar" aria-label={label} gap="md">
      {hasSectionLabel && (
        <SectionLabelRow>
          <TextSkeleton variant="section" width="25%" />
        </SectionLabelRow>
      )}
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" paddingY="md">
            <Skeleton width={SIZES.iconTile} height={SIZES.iconTile} radius={RADIUS.pill} />
            <Column flex gap="sm">
              <Skeleton width="70%" height={14} />
              <Skeleton width="45%" height={10} />
            </Column>
            <Skeleton width={72} height={14} />
          </Row>
        ))}
      </ListCard>
    </Column>
  );
}

export function CardSkeleton({
  label,
  height = 120,
}: {
  label: string;
  height?: number;
}): ReactElement {
  return (
    <Card accessible role="progressbar" aria-label={label} gap="md" style={{ minHeight: height }}>
      <Skeleton width="35%" height={12} />
      <Skeleton width="60%" height={28} />
    </Card>
  );
}
