import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RegionField } from '../../components/regions/RegionField';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { Field } from '../../components/ui/Field';
import { ServerFormScreen } from '../../components/ui/ServerFormScreen';
import { Column } from '../../components/ui/Stack';
import { MapCard } from '../../components/villas/MapCard';
import { VillaTextFields } from '../../components/villas/VillaTextFields';
import { AREA_RADII_KM, villaSchema } from '../../domain/villas/forms';
import { roundPosition } from '../../domain/villas/geo';
import { useUpdateVillaMutation, type GeoPoint } from '../../generated/api';
import { useServices } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/types';

const MAP_VIEW_RADIUS_KM = 12;

export function VillaEditorScreen({ route }: ScreenProps<'VillaEditor'>) {
  const { villa } = route.params;
  const { t } = useTranslation();
  const hasMap = useServices().AreaMap !== null;
  const [updateVilla] = useUpdateVillaMutation();
  const form = useForm({
    resolver: zodResolver(villaSchema),
    defaultValues: {
      name: villa.name,
      description: villa.description,
      region: { id: villa.regionId, label: villa.region ?? '' },
      geo: villa.geo,
      areaRadiusKm: villa.areaRadiusKm,
    },
  });
  const { control, setValue } = form;
  const [geo, areaRadiusKm] = useWatch({ control, name: ['geo', 'areaRadiusKm'] });

  function moveArea(position: GeoPoint) {
    setValue('geo', roundPosition(position), { shouldDirty: true });
  }

  return (
    <ServerFormScreen
      title={t('villas.form.title')}
      form={form}
      submitLabel={t('common.save')}
      successMessage={t('villas.form.saved')}
      onSubmit={({ region, ...fields }) =>
        updateVilla({ id: villa.id, villaUpdate: { ...fields, regionId: region.id } }).unwrap()
      }
    >
      <VillaTextFields
        form={form}
        nameField="name"
        nameLabel={t('villas.form.name')}
        descriptionField="description"
      />
      <RegionField control={control} name="region" onSelect={(region) => moveArea(region.geo)} />
      <Field label={t('villas.meetingArea')} hint={t('villas.form.areaHint')}>
        <Column>
          {hasMap && (
            <MapCard
              caption={t('villas.form.mapCaption')}
              center={geo}
              viewRadiusKm={MAP_VIEW_RADIUS_KM}
              areas={[{ ...villa, geo, areaRadiusKm }]}
              onPressPosition={moveArea}
            />
          )}
          <ChipRow>
            {AREA_RADII_KM.map((km) => (
              <Chip
                key={km}
                role="radio"
                label={t('villas.distance', { km })}
                isSelected={km === areaRadiusKm}
                onPress={() => setValue('areaRadiusKm', km, { shouldDirty: true })}
              />
            ))}
          </ChipRow>
        </Column>
      </Field>
    </ServerFormScreen>
  );
}
