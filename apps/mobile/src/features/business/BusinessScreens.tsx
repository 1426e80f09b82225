import type { BusinessDraft } from '@baker/store';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { both } from '@/components/Loaded';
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

function BusinessEditor({
  business,
  hasDocuments,
}: {
  business: BusinessDraft;
  hasDocuments: boolean;
}): ReactElement {
  const run = useRun();
  const announce = usePriceNews();
  const form = useBusinessForm(business);
  const saving = useSubmit(form);
  const leave = useLeaveGuard(form.formState.isDirty);
  const save = async (draft: BusinessDraft): Promise<void> => {
    announce({ ...(await run('saveBusiness', draft)), cause: rateChangeText(business, draft) });
    leave();
  };
  return (
    <FormScreen title="Business settings" form={form} saving={saving} onSave={save}>
      <BusinessFields currencyLocked={hasDocuments} />
    </FormScreen>
  );
}

export function BusinessScreen(): ReactElement {
  useEditing(useBusiness().id);
  // Read afresh: just after a save, the copy that the app holds can still be the one from before it.
  const query = both(useRead('business'), useRead('hasDocuments'));
  return (
    <ScreenOf title="Business settings" query={query}>
      {([business, hasDocuments]) =>
        business && <BusinessEditor business={business} hasDocuments={hasDocuments} />
      }
    </ScreenOf>
  );
}
