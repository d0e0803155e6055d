import { addressCalls, addressInput, readPostalCode, type Address } from '@marketplace/contract';
import { useEffect, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useCall } from '@/hooks/useCall';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSignedInUser } from '@/hooks/useSession';
import { api, invalidate, setCallData } from '@/lib/api';

const blank = { name: '', postalCode: '', prefecture: '', city: '', line1: '', isDefault: false };

export function useAddressForm(address: Address | undefined, onSaved: (saved: Address) => void) {
  const phone = useSignedInUser().phone ?? '';
  const { control, submit, getValues, setValue } = useSchemaForm(addressInput, {
    ...blank,
    phone,
    ...address,
    line2: address?.line2 ?? '',
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const [postalCode, setPostalCode] = useState('');
  // A read, so that a code typed without a connection is looked up when it returns.
  const place = useCall(
    addressCalls.lookUp,
    { params: { postalCode } },
    { enabled: postalCode !== '', staleTime: Infinity },
  ).data?.place;
  const suggestedArea = useRef('');

  useLeaveGuard(isDirty && !isSubmitting);

  useEffect(() => {
    if (!place) return;
    setValue('prefecture', place.prefecture, { shouldValidate: true });
    setValue('city', place.city, { shouldValidate: true });
    // A street that was typed is never overwritten.
    if (['', suggestedArea.current].includes(getValues('line1'))) {
      setValue('line1', place.area);
      suggestedArea.current = place.area;
    }
  }, [place, getValues, setValue]);

  const save = submit(async (body) => {
    const saved = await (address
      ? api(addressCalls.edit, { params: { id: address.id }, body })
      : api(addressCalls.add, { body }));
    // Checkout must find the address in the book the moment it is back in view.
    setCallData(addressCalls.list, {}, (book) => ({
      items: [...(book?.items ?? []).filter(({ id }) => id !== saved.id), saved],
      nextPage: null,
    }));
    void invalidate([addressCalls.list]);
    onSaved(saved);
  });

  return {
    control,
    save,
    fillFromPostalCode: (text: string) => setPostalCode(readPostalCode(text) ?? ''),
    unknownPostalCode: place === null,
  };
}
