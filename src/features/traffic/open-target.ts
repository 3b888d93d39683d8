import { openSheet } from '../../ui';

export function openTarget(targetKey: string): void {
  openSheet(`/target/${targetKey}`);
}
