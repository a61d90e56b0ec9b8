import { expandUpcE } from '@heartnote/domain/barcodes';
import { type BarcodeType, useCameraPermissions } from 'expo-camera';
import { type ReactElement, useEffect, useState } from 'react';
import { AppState, type TextInputProps } from 'react-native';
import { Page } from '@/components/layout/Page';
import { Scroll } from '@/components/layout/Scroll';
import { Bones } from '@/components/ui/Bones';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Field } from '@/components/ui/Field';
import { openSettings } from '@/services/settings';
import { Viewfinder } from './Viewfinder';

interface Props {
  instruction: string;
  barcodeTypes: BarcodeType[];
  field: TextInputProps & { label: string; hint: string };
  paused?: boolean;
  onCode: (code: string) => void;
}

/** Reads a code with the camera or, when that is refused or unwanted, from the keyboard. */
export function Scanner({ field, paused = false, onCode, ...viewfinder }: Props): ReactElement {
  const [permission, , checkPermission] = useCameraPermissions({ request: true });
  useEffect(() => {
    // The person may be coming back from Settings.
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && void checkPermission(),
    );
    return () => subscription.remove();
  }, [checkPermission]);
  const [isTyping, setTyping] = useState(false);
  const [typed, setTyped] = useState('');

  if (!permission) {
    return (
      <Page back title="Scan">
        <Bones shape="record" />
      </Page>
    );
  }
  if (permission.granted && !isTyping) {
    return (
      <Viewfinder
        {...viewfinder}
        paused={paused}
        // Only its type tells the eight digits of a UPC-E from those of an EAN-8.
        onScan={({ type, data }) => onCode(type === 'upc_e' && data.length === 8 ? expandUpcE(data) : data)}
        onType={() => setTyping(true)}
      />
    );
  }

  const find = (): void => void (typed.trim() && onCode(typed));
  return (
    <Page back title="Type the code" footer={<Button label="Find" onPress={find} busy={paused} />}>
      <Scroll>
        {!permission.granted && (
          <Callout
            tone="caution"
            icon="camera-outline"
            title="The camera is not allowed"
            detail="Type the code, or allow the camera to scan it."
            action={{ label: 'Open settings', onPress: openSettings }}
          />
        )}
        <Field
          {...field}
          autoFocus
          autoCorrect={false}
          maxLength={40}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={find}
        />
        {permission.granted && (
          <Button look="tinted" icon="scan-outline" label="Use the camera" onPress={() => setTyping(false)} />
        )}
      </Scroll>
    </Page>
  );
}
