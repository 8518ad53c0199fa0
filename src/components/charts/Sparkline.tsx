import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { DatedValue } from '@/domain/monitorValues';
import { useColors } from '@/theme/useColors';
import { getValueRange, projectValues, toSvgPath } from './lineGeometry';

const PLOT_AREA = { width: 60, height: 26, padding: 2 };

export function Sparkline({ values }: { values: DatedValue[] }): ReactNode {
  const colors = useColors();
  if (values.length < 2) return null;
  const path = toSvgPath(projectValues(values, getValueRange(values), PLOT_AREA));
  return (
    <Svg testID="sparkline" width={PLOT_AREA.width} height={PLOT_AREA.height} aria-hidden>
      <Path d={path} fill="none" stroke={colors.accent} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" />
    </Svg>
  );
}
