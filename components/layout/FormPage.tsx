import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { goBack } from '@/utils/goBack';
import { Failure } from './Failure';
import { Page } from './Page';
import { Scroll } from './Scroll';

interface Props {
  title: string;
  form: { submit: () => void; generalError: unknown; formState: { isDirty: boolean } };
  busy: boolean;
  /** Once the work is saved, the page closes itself. */
  finished: boolean;
  children: ReactNode;
}

/** A full-page form, with Save above the keyboard, that asks before typed text is lost. */
export function FormPage({ title, form, busy, finished, children }: Props): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(form.formState.isDirty && !finished, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (finished) goBack();
  }, [finished]);

  const footer = (
    <>
      <Failure error={form.generalError} />
      <Button label="Save" onPress={form.submit} busy={busy} />
    </>
  );
  return (
    <Page back title={title} footer={footer}>
      <Scroll>{children}</Scroll>
      {leaving && (
        <Sheet
          title="Discard your changes?"
          detail="What you typed has not been saved."
          action={{ label: 'Discard', look: 'danger', onPress: () => navigation.dispatch(leaving) }}
          closeLabel="Keep editing"
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Page>
  );
}
