import { router } from 'expo-router';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { formatLength } from '../../core/units/format-quantity';
import { getDistanceInputUnit } from '../../core/units/quantity-input';
import { useUnits } from '../../providers/use-runtime-state';
import { DividedRows, ListCard, ListRow, OptionRow, SectionHeader } from '../../ui';
import { useAlertForm } from './alert-form';
import { AlertQuantityRow } from './alert-form-rows';

function openSiteScreen(): void {
  router.navigate('/settings/alerts/site');
}

export function AlertCenterSection() {
  const units = useUnits();
  const { control } = useAlertForm();
  const { value: site, onChange: setSite } = useController({ control, name: 'fixedSite' }).field;
  return (
    <>
      <SectionHeader title="Alert center" />
      <ListCard>
        <View role="radiogroup" aria-label="Alert center">
          <DividedRows>
            <OptionRow
              title="My position"
              isSelected={site === null}
              onSelect={() => setSite(null)}
            />
            <OptionRow
              title="Fixed site"
              subtitle="An airfield or any point. Reception still depends on where you are."
              isSelected={site !== null}
              onSelect={openSiteScreen}
            />
          </DividedRows>
        </View>
        {site !== null && (
          <ListRow
            title={site.name}
            subtitle={`Elevation ${formatLength(site.elevationMslFt, units)} MSL`}
            onPress={openSiteScreen}
          />
        )}
        <AlertQuantityRow
          name="rangeRingSpacingNm"
          title="Ring spacing"
          subtitle="Range rings on the map"
          unit={getDistanceInputUnit(units)}
        />
      </ListCard>
    </>
  );
}
