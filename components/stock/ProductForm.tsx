import type { Product } from '@heartnote/domain/contracts/catalogue';
import type { BodyOf } from '@heartnote/domain/contracts/endpoint';
import { createProduct } from '@heartnote/domain/contracts/stockroom';
import { FIELD_LABELS, type ProductField } from '@heartnote/domain/productFields';
import { type ReactElement, useState } from 'react';
import { ChangeSheet } from '@/components/layout/ChangeSheet';
import { FormPage } from '@/components/layout/FormPage';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Row } from '@/components/ui/Stack';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useArchiveProduct, useSaveProduct } from '@/hooks/useStockroom';

function asTyped(product: Partial<Product>): BodyOf<typeof createProduct> {
  const {
    name = '',
    house = '',
    price = '',
    family = '',
    description = '',
    notesTop,
    notesHeart,
    notesBase,
  } = product;
  const listed = (notes: string[] = []): string => notes.join(', ');
  return {
    ...{ name, house, price, family, description },
    barcode: product.barcode ?? '',
    sizeMl: String(product.sizeMl ?? ''),
    notesTop: listed(notesTop),
    notesHeart: listed(notesHeart),
    notesBase: listed(notesBase),
    onHand: '0',
  };
}

function ArchiveButton({
  id,
  archived,
  onDone,
}: {
  id: string;
  archived?: boolean;
  onDone: () => void;
}): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const archive = useArchiveProduct(id, { inline: !archived, onDone });
  if (archived) {
    return (
      <Button
        look="tinted"
        label="Restore to the shop"
        busy={archive.busy}
        onPress={() => archive.run(false)}
      />
    );
  }
  return (
    <>
      <Button
        look="dangerTinted"
        icon="archive-outline"
        label="Archive product"
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ChangeSheet
          title="Archive this product?"
          detail="It leaves the shop and its requests are closed. Its reservations can still be collected."
          action={{ label: 'Archive', look: 'danger', onPress: () => archive.run(true) }}
          change={archive}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** With an id it edits that product; otherwise it adds one, starting from what is given. */
export function ProductForm({ product }: { product: Partial<Product> }): ReactElement {
  const [isFinished, setFinished] = useState(false);
  const finish = (): void => setFinished(true);
  const save = useSaveProduct(product.id, { inline: true, onDone: finish });
  const form = useCheckedForm(createProduct.body, asTyped(product), save);
  const field = (
    name: ProductField,
  ): { control: typeof form.control; name: ProductField; label: string } => ({
    control: form.control,
    name,
    label: FIELD_LABELS[name],
  });

  return (
    <FormPage
      title={product.id ? 'Edit product' : 'New product'}
      form={form}
      busy={save.busy}
      finished={isFinished}
    >
      <FormField {...field('name')} autoCapitalize="words" />
      <FormField {...field('house')} autoCapitalize="words" />
      <Row gap="md" align="flex-start">
        <FormField {...field('price')} grow inputMode="decimal" />
        <FormField {...field('sizeMl')} grow inputMode="numeric" />
      </Row>
      {!product.id && (
        <FormField
          {...field('onHand')}
          inputMode="numeric"
          selectTextOnFocus
          hint="How many are in the store now"
        />
      )}
      <FormField {...field('barcode')} inputMode="numeric" />
      <FormField {...field('family')} placeholder="Woody, Floral, Citrus…" />
      <FormField {...field('notesTop')} hint="With commas between them" />
      <FormField {...field('notesHeart')} />
      <FormField {...field('notesBase')} />
      <FormField {...field('description')} multiline />
      {product.id && <ArchiveButton id={product.id} archived={product.archived} onDone={finish} />}
    </FormPage>
  );
}
