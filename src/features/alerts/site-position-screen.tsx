import { PositionPickerScreen } from '../../map/position-route';

export function SitePositionScreen() {
  return <PositionPickerScreen title="Site position" formPath="/settings/alerts/site" />;
}
