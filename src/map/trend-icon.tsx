import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import type { VerticalTrend } from '../core/descriptions/target-altitude';
import { Icon, type ColorName } from '../ui';

interface TrendIconProps {
  trend: VerticalTrend;
  color: ColorName;
  size: number;
}

export function TrendIcon({ trend, ...iconProps }: TrendIconProps) {
  return <Icon icon={trend === 'climbing' ? ArrowUp : ArrowDown} {...iconProps} />;
}
