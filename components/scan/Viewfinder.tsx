import { type BarcodeScanningResult, type BarcodeType, CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import { goBack } from '@/utils/goBack';

interface Props {
  instruction: string;
  barcodeTypes: BarcodeType[];
  /** While a scan is being dealt with. */
  paused: boolean;
  onScan: (scan: BarcodeScanningResult) => void;
  onType: () => void;
}

export function Viewfinder({ instruction, barcodeTypes, paused, onScan, onType }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const [hasTorch, setTorch] = useState(false);
  const isFocused = useIsFocused();

  // The camera reports one code again and again, faster than a render can stop it.
  const isLatched = useRef(false);
  useEffect(() => {
    isLatched.current = paused;
  }, [paused]);
  function report(scan: BarcodeScanningResult): void {
    if (isLatched.current) return;
    isLatched.current = true;
    onScan(scan);
  }

  return (
    <View style={styles.dark}>
      <StatusBar style={isFocused ? 'light' : 'dark'} />
      {isFocused && (
        <CameraView
          style={StyleSheet.absoluteFill}
          enableTorch={hasTorch}
          barcodeScannerSettings={{ barcodeTypes }}
          onBarcodeScanned={report}
          onMountError={onType}
        />
      )}
      <Column grow gap="xl" align="center" style={styles.aim}>
        <View style={[styles.frame, barcodeTypes.includes('qr') && styles.square]} />
        <Text variant="strong" color="white" centered style={styles.instruction}>
          {instruction}
        </Text>
      </Column>
      <Row spread style={[styles.controls, { top: top + space.md }]}>
        <IconButton look="white" icon="close" label="Close" onPress={goBack} />
        <IconButton
          look={hasTorch ? 'solid' : 'white'}
          icon="flashlight-outline"
          label={`Turn torch ${hasTorch ? 'off' : 'on'}`}
          onPress={() => setTorch(!hasTorch)}
        />
      </Row>
      <View style={[styles.controls, { bottom: bottom + space.xxl }]}>
        <Button look="white" icon="keypad-outline" label="Type the code" onPress={onType} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dark: { flex: 1, overflow: 'hidden', backgroundColor: colors.ink },
  aim: { justifyContent: 'center' },
  frame: {
    width: '82%',
    maxWidth: 380,
    aspectRatio: 1.7,
    borderWidth: 3,
    borderColor: colors.white,
    borderRadius: radius.sheet,
    boxShadow: `0 0 0 1000px ${colors.scrim}`,
  },
  square: { width: '64%', aspectRatio: 1 },
  instruction: {
    marginHorizontal: space.lg,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.small,
    backgroundColor: colors.ink,
  },
  controls: { position: 'absolute', left: space.lg, right: space.lg },
});
