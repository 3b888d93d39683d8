export const BANNER_KINDS = {
  warning: {
    title: 'Warning',
    fill: 'warningFill',
    text: 'onWarningFill',
    dot: 'warningFill',
    shade: '#00000047',
  },
  converging: {
    title: 'Converging',
    fill: 'cautionFill',
    text: 'onCautionFill',
    dot: 'onCautionFill',
    shade: '#0000001F',
  },
} as const;

export type BannerKind = (typeof BANNER_KINDS)[keyof typeof BANNER_KINDS];
