import { hasPosition, isPrecise, type Position } from '@heartnote/domain/boundary';
import { storeSettings } from '@heartnote/domain/contracts/stores';
import { formatPhone } from '@heartnote/domain/phone';
import { type ReactElement, useState } from 'react';
import { Controller } from 'react-hook-form';
import { FormPage } from '@/components/layout/FormPage';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { FormField } from '@/components/ui/FormField';
import { MenuGroup, MenuSwitch } from '@/components/ui/Menu';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Row } from '@/components/ui/Stack';
import { useChange } from '@/hooks/useChange';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useSaveStore, useStore } from '@/hooks/useStores';
import { device } from '@/services/device/ports';
import { toastProblem } from '@/utils/toast';

/** Where the phone is, or why that is not known well enough. */
async function locate(): Promise<Position | string> {
  const { location } = device();
  if ((await location.requestPermission()) !== 'granted') {
    return "Allow precise location in your phone's settings first";
  }
  const fix = await location.currentFix('needed');
  return fix && isPrecise(fix) ? fix : 'The location signal is too weak. Move near a window and try again';
}

export default function StoreSettings(): ReactElement {
  const store = useStore();
  const [isFinished, setFinished] = useState(false);
  const save = useSaveStore(store.id, { inline: true, onDone: () => setFinished(true) });
  const form = useCheckedForm(storeSettings, { ...store, phone: formatPhone(store.phone) }, save);
  const { control } = form;
  const locating = useChange({
    send: locate,
    onDone(found) {
      if (typeof found === 'string') return toastProblem(found);
      for (const axis of ['lat', 'lng'] as const) {
        form.setValue(axis, found[axis].toFixed(6), { shouldDirty: true, shouldValidate: true });
      }
    },
  });

  return (
    <FormPage title="Store settings" form={form} busy={save.busy} finished={isFinished}>
      <FormField control={control} name="name" label="Name" autoCapitalize="words" />
      <FormField control={control} name="address" label="Address" />
      <FormField control={control} name="phone" label="Phone" inputMode="tel" />
      <FormField control={control} name="hours" label="Opening hours" placeholder="Mon–Sat 10:00–19:00" />
      <FormField
        control={control}
        name="timezone"
        label="Time zone"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField control={control} name="currency" label="Currency" autoCapitalize="characters" />
      <MenuGroup>
        <Controller
          control={control}
          name="staffCanSell"
          render={({ field }) => (
            <MenuSwitch
              label="Staff can record counter sales"
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </MenuGroup>

      <SectionTitle title="Clock-in boundary" />
      {!hasPosition(store) && <Callout tone="caution" title="Nobody can clock in until this is set" />}
      <Button
        look="tinted"
        icon="locate-outline"
        label="Use my current location"
        busy={locating.busy}
        onPress={locating.run}
      />
      <Row gap="md" align="flex-start">
        <FormField
          control={control}
          name="lat"
          label="Latitude"
          grow
          keyboardType="numbers-and-punctuation"
        />
        <FormField
          control={control}
          name="lng"
          label="Longitude"
          grow
          keyboardType="numbers-and-punctuation"
        />
      </Row>
      <FormField
        control={control}
        name="radiusM"
        label="Radius in metres"
        inputMode="numeric"
        hint="Staff can clock in within this distance"
      />
    </FormPage>
  );
}
