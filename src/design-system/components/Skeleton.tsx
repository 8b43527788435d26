import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Card, ListCard } from '../surfaces/Card';
import { RADIUS, SIZES } from '../tokens';
import { Column, Row } from './Flex';
import { Pulse } from './Pulse';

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

export function ListSkeleton({
  label,
  rowCount = 4,
}: {
  label: string;
  rowCount?: number;
}): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label}>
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
    </View>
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
