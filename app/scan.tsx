import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { explain, refusalOf } from '@/api/errors';
import { Scanner } from '@/components/scan/Scanner';
import { Sheet } from '@/components/ui/Sheet';
import { useBarcodeLookup } from '@/hooks/useStockroom';
import { useIsManager } from '@/stores/account';

function PassScanner(): ReactElement {
  return (
    <Scanner
      instruction="Point at the shopper's pass"
      barcodeTypes={['qr']}
      field={{
        label: 'Pickup code',
        hint: 'The six characters under the QR code',
        autoCapitalize: 'characters',
      }}
      onCode={(code) =>
        router.dismissTo({ pathname: '/more/pickups', params: { scanned: code.slice(0, 40) } })
      }
    />
  );
}

function ProductScanner(): ReactElement {
  const isManager = useIsManager();
  const [barcode, setBarcode] = useState('');
  const [failure, setFailure] = useState<unknown>();
  const lookup = useBarcodeLookup({
    inline: true,
    onDone: ({ id }) => router.dismissTo(`/stock/${id}`),
    onFailed: setFailure,
  });
  const add = {
    label: 'Add product',
    onPress: () => router.replace({ pathname: '/manage/product', params: { barcode } }),
  };

  return (
    <>
      <Scanner
        instruction="Point at the barcode on the box"
        barcodeTypes={['ean13', 'ean8', 'upc_a', 'upc_e']}
        field={{ label: 'Barcode', hint: 'All the digits under the bars', inputMode: 'numeric' }}
        paused={lookup.busy || failure !== undefined}
        onCode={(code) => {
          setBarcode(code);
          lookup.run(code);
        }}
      />
      {failure !== undefined && (
        <Sheet
          title={explain(failure)}
          detail={barcode}
          action={isManager && refusalOf(failure, 'unknown_barcode') ? add : undefined}
          closeLabel="Try again"
          onClose={() => setFailure(undefined)}
        />
      )}
    </>
  );
}

export default function Scan(): ReactElement {
  return useLocalSearchParams().for === 'pass' ? <PassScanner /> : <ProductScanner />;
}
