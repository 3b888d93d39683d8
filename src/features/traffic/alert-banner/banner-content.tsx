import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { Target } from '../../../core/traffic/target';
import { Touchable } from '../../../ui';
import type { BannerKind } from './banner-kinds';
import type { AlertDescription } from './describe-alert';

export interface BannerContentProps {
  target: Target;
  kind: BannerKind;
  description: AlertDescription;
  onPress: (() => void) | undefined;
}

interface BannerSummaryProps extends Pick<BannerContentProps, 'onPress'> {
  style: ViewStyle;
  children: ReactNode;
}

/** The description of the target, which is a button only with `onPress`. */
export function BannerSummary({ onPress, ...props }: BannerSummaryProps) {
  return onPress ? <Touchable onPress={onPress} {...props} /> : <View {...props} />;
}
