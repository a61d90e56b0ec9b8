import { type Guideline, guidelineFields } from '@heartnote/domain/contracts/guidelines';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ChangeSheet } from '@/components/layout/ChangeSheet';
import { FormPage } from '@/components/layout/FormPage';
import { Loaded } from '@/components/layout/Loaded';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useDeleteGuideline, useGuidelines, useSaveGuideline } from '@/hooks/useGuidelines';

function GuidelineForm({ id, title = '', body = '' }: Partial<Guideline>): ReactElement {
  const [isFinished, setFinished] = useState(false);
  const [isDeleting, setDeleting] = useState(false);
  const thenClose = { inline: true, onDone: () => setFinished(true) };
  const save = useSaveGuideline(id, thenClose);
  const remove = useDeleteGuideline(thenClose);
  const form = useCheckedForm(guidelineFields, { title, body }, save);
  return (
    <FormPage
      title={id ? 'Edit guideline' : 'New guideline'}
      form={form}
      busy={save.busy}
      finished={isFinished}
    >
      <FormField control={form.control} name="title" label="Title" />
      <FormField control={form.control} name="body" label="Guideline" multiline numberOfLines={12} />
      {id && (
        <Button
          look="dangerTinted"
          icon="trash-outline"
          label="Delete guideline"
          onPress={() => setDeleting(true)}
        />
      )}
      {id && isDeleting && (
        <ChangeSheet
          title="Delete this guideline?"
          detail="This cannot be undone."
          action={{ label: 'Delete', look: 'danger', onPress: () => remove.run(id) }}
          change={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormPage>
  );
}

function EditGuideline({ id }: { id: string }): ReactElement {
  return (
    <Loaded read={useGuidelines()} bones="form" inPage="Edit guideline">
      {(all) => <GuidelineForm {...all.find((it) => it.id === id)} />}
    </Loaded>
  );
}

export default function ManageGuideline(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <EditGuideline id={id} /> : <GuidelineForm />;
}
