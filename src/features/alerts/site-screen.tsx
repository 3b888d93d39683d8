import type { AirportFeature } from '@drone-airspace/contract';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { toCoordinate } from '../../core/airspace/feature-geometry';
import type { FixedSite } from '../../core/alerts/alert-settings';
import { createFixedSiteSchema } from '../../core/settings/alert-settings-schema';
import { usePositionParams } from '../../map/position-route';
import { useRuntime } from '../../providers/app-context';
import { useDiscardPrompt } from '../../providers/use-discard-prompt';
import { useUnits } from '../../providers/use-runtime-state';
import {
  BackHeader,
  Button,
  createCastingResolver,
  ListCard,
  MAX_TWO_COLUMN_WIDTH,
  navigateBack,
  Screen,
  ScreenColumns,
  ScreenScrollView,
  SectionHeader,
} from '../../ui';
import { useAlertForm } from './alert-form';
import { AirportListMessage, NearbyAirports } from './nearby-airports';
import {
  ElevationField,
  NameField,
  PositionField,
  type SiteFieldProps,
  type SiteFormInput,
} from './site-fields';

const EMPTY_SITE: SiteFormInput = { name: '', position: null, elevationMslFt: null };
const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface AirportChoiceProps extends SiteFieldProps {
  onSelect: (airport: AirportFeature) => void;
}

/** Selecting an airport does not move the search center, so that the list keeps its order. */
function AirportChoice({ control, onSelect }: AirportChoiceProps) {
  const { snapshot } = useRuntime().traffic;
  const position = useWatch({ control, name: 'position' });
  const [initialCenter] = useState(() => snapshot.getState().ownship?.position ?? position);
  const center = usePositionParams() ?? initialCenter;
  if (center === null) {
    return (
      <AirportListMessage message="Choose a position on the map to list the airports near it." />
    );
  }
  return <NearbyAirports center={center} selectedPosition={position} onSelect={onSelect} />;
}

/** Edits the fixed site of the Alerts form, which saves it with the other alert settings. */
export function SiteScreen() {
  const alertForm = useAlertForm();
  const pickedPosition = usePositionParams();
  const { control, formState, handleSubmit, setValue } = useForm<SiteFormInput, unknown, FixedSite>(
    {
      defaultValues: alertForm.getValues('fixedSite') ?? EMPTY_SITE,
      resolver: createCastingResolver(createFixedSiteSchema(useUnits())),
    },
  );
  const { isDirty, isSubmitSuccessful } = formState;
  useDiscardPrompt(isDirty && !isSubmitSuccessful, 'The alert center will stay as it was.');

  useEffect(() => {
    if (pickedPosition === null) return;
    setValue('position', pickedPosition, EDIT_OPTIONS);
  }, [pickedPosition, setValue]);

  // Leaves only after the render that lifts the discard prompt.
  useEffect(() => {
    if (isSubmitSuccessful) navigateBack();
  }, [isSubmitSuccessful]);

  function selectAirport({ properties, geometry }: AirportFeature): void {
    setValue('name', properties.name, EDIT_OPTIONS);
    setValue('position', toCoordinate(geometry.coordinates), EDIT_OPTIONS);
    setValue('elevationMslFt', properties.elevationMslFt, EDIT_OPTIONS);
  }

  const submitForm = handleSubmit((site) =>
    alertForm.setValue('fixedSite', site, { shouldDirty: true }),
  );
  const doneButton = <Button label="Done" variant="link" onPress={() => void submitForm()} />;

  return (
    <Screen
      hasBottomInset
      maxContentWidth={MAX_TWO_COLUMN_WIDTH}
      header={<BackHeader title="Fixed site" trailing={doneButton} />}
    >
      <ScreenScrollView>
        <ScreenColumns
          first={
            <>
              <SectionHeader title="Site" />
              <ListCard>
                <PositionField control={control} />
                <NameField control={control} />
                <ElevationField control={control} />
              </ListCard>
            </>
          }
          second={
            <>
              <SectionHeader title="Nearby airports" />
              <AirportChoice control={control} onSelect={selectAirport} />
            </>
          }
        />
      </ScreenScrollView>
    </Screen>
  );
}
