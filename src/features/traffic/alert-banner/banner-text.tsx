import type { ComponentProps } from 'react';

import { preventLineBreaks } from '../../../core/descriptions/join-text';
import { Text } from '../../../ui';

export const MAX_BANNER_TEXT_SCALE = 1.3;
/** A number with its unit. The capture group makes `split` keep each match, at an odd index. */
const QUANTITY_PATTERN = /(\d[\d,.]* [a-z]+)/i;
const SPACE_BEFORE_DIRECTION_PATTERN = / (?=above|below)/;

type TextProps = ComponentProps<typeof Text>;

/** Text that scales less than other text, so that the banner leaves room for the screen. */
export function BannerText(props: TextProps) {
  return <Text maxFontSizeMultiplier={MAX_BANNER_TEXT_SCALE} {...props} />;
}

/** Banner text whose quantities are bold, and stay on one line with "above" or "below". */
export function QuantityText({ text, ...props }: TextProps & { text: string }) {
  const parts = text
    .replace(SPACE_BEFORE_DIRECTION_PATTERN, preventLineBreaks)
    .split(QUANTITY_PATTERN);
  return (
    <BannerText {...props}>
      {parts.map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <BannerText key={index} {...props} weight="bold" isNumeric>
            {preventLineBreaks(part)}
          </BannerText>
        ),
      )}
    </BannerText>
  );
}
