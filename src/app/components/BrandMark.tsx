import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { BRAND_MARK } from '../styles/brandMark';

export const BrandMark = ({ size }: { size: number }): ReactNode => (
  <Svg width={size} height={size} viewBox="0 0 100 100">
    <Rect width={100} height={100} rx={22} fill={BRAND_MARK.background} />
    {BRAND_MARK.paths.map(({ d, fill }) => (
      <Path key={fill} d={d} fill={fill} />
    ))}
  </Svg>
);
