export interface Device {
  label: string;
  width: number;
  height: number;
  cornerRadius: number;
  insets: { top: number; right: number; bottom: number; left: number };
}

export const DEVICES = {
  phone: {
    label: 'Phone',
    width: 390,
    height: 844,
    cornerRadius: 46,
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
  small: {
    label: 'Small phone',
    width: 320,
    height: 568,
    cornerRadius: 12,
    insets: { top: 20, right: 0, bottom: 0, left: 0 },
  },
  landscape: {
    label: 'Landscape',
    width: 844,
    height: 390,
    cornerRadius: 46,
    insets: { top: 0, right: 47, bottom: 21, left: 47 },
  },
  tablet: {
    label: 'Tablet',
    width: 1194,
    height: 834,
    cornerRadius: 20,
    insets: { top: 24, right: 0, bottom: 20, left: 0 },
  },
} satisfies Record<string, Device>;

export type DeviceName = keyof typeof DEVICES;
export const DEVICE_NAMES = Object.keys(DEVICES) as DeviceName[];
