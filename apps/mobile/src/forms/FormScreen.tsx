import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import type { Submit } from './useSubmit';

interface Props<Typed extends FieldValues, Values> {
  title: string;
  subtitle?: string;
  tools?: ReactNode;
  form: UseFormReturn<Typed, unknown, Values>;
  saving: Submit<Values>;
  saveLabel?: string;
  /** Sits in the pill before the save button. */
  summary?: ReactNode;
  /** The summary needs most of the pill, so the button shows only the word Save. */
  wideSummary?: boolean;
  onSave: (values: Values) => Promise<unknown>;
  children: ReactNode;
}

export function FormScreen<Typed extends FieldValues, Values>(props: Props<Typed, Values>): ReactElement {
  const { form, saving, saveLabel = 'Save', summary, wideSummary, onSave, ...screen } = props;
  return (
    <FormProvider {...form}>
      <Screen
        {...screen}
        notice={saving.failure !== undefined && <Notice tone="bad" message={saving.failure} />}
        actions={
          <>
            {summary}
            <Button
              grow={!wideSummary}
              label={wideSummary ? 'Save' : saveLabel}
              spoken={saveLabel}
              busy={saving.busy}
              onPress={() => saving.submit(onSave)}
            />
          </>
        }
      />
    </FormProvider>
  );
}
