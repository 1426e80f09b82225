import type { BusinessDraft } from '@baker/store';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { ScreenOf } from '@/components/Screen';
import { useBusiness } from '@/data/business';
import { useEditing, useRead, useRun } from '@/data/store';
import { usePriceNews } from '@/features/repricing';
import { FormScreen } from '@/forms/FormScreen';
import { useLeaveGuard } from '@/forms/useLeaveGuard';
import { useSubmit } from '@/forms/useSubmit';
import {
  businessForm,
  NEW_BUSINESS,
  rateChangeText,
  type TypedBusiness,
  typedBusiness,
} from './business-form';
import { BusinessFields } from './BusinessFields';

function useBusinessForm(business: BusinessDraft): UseFormReturn<TypedBusiness, unknown, BusinessDraft> {
  return useForm<TypedBusiness, unknown, BusinessDraft>({
    mode: 'onTouched',
    defaultValues: typedBusiness(business),
    // The hourly rate is read in whichever currency the form holds at that moment.
    resolver: (typed, ...rest) => zodResolver(businessForm(typed.currency))(typed, ...rest),
  });
}

export function SetupScreen({ tools }: { tools: ReactElement }): ReactElement {
  const run = useRun();
  const form = useBusinessForm(NEW_BUSINESS);
  return (
    <FormScreen
      title="Your business"
      subtitle="Only the name is needed to start."
      tools={tools}
      form={form}
      saving={useSubmit(form)}
      saveLabel="Start baking"
      onSave={(draft) => run('saveBusiness', draft)}
    >
      <BusinessFields currencyLocked={false} />
    </FormScreen>
  );
}

export function BusinessScreen(): ReactElement {
  const run = useRun();
  const business = useBusiness();
  useEditing(business.id);
  const announce = usePriceNews();
  const form = useBusinessForm(business);
  const saving = useSubmit(form);
  const leave = useLeaveGuard(form.formState.isDirty);
  const save = async (draft: BusinessDraft): Promise<void> => {
    const outcome = await run('saveBusiness', draft);
    if (outcome.moves.length > 0 || outcome.offer)
      announce({ ...outcome, cause: rateChangeText(business, draft) });
    leave();
  };
  return (
    <ScreenOf title="Business settings" query={useRead('hasDocuments')}>
      {(hasDocuments) => (
        <FormScreen title="Business settings" form={form} saving={saving} onSave={save}>
          <BusinessFields currencyLocked={hasDocuments} />
        </FormScreen>
      )}
    </ScreenOf>
  );
}
