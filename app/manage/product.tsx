import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Loaded } from '@/components/layout/Loaded';
import { ProductForm } from '@/components/stock/ProductForm';
import { useProductRecord } from '@/hooks/useShelf';

function EditProduct({ id }: { id: string }): ReactElement {
  return (
    <Loaded read={useProductRecord(id)} bones="form" inPage="Edit product">
      {(product) => <ProductForm product={product} />}
    </Loaded>
  );
}

export default function ManageProduct(): ReactElement {
  const { id, barcode } = useLocalSearchParams<{ id?: string; barcode?: string }>();
  return id ? <EditProduct id={id} /> : <ProductForm product={{ barcode }} />;
}
