import { useRef, useState } from 'react';
import { z } from 'zod';

import { useDeviceLocale } from '@/hooks/use-device-locale';
import { sortPickedNumbers, type PickedNumber } from '@/lib/phone-number';
import { tryWithTimeout } from '@/lib/timeout';
import { useServices } from '@/providers/services-provider';

/** The picker may never report back, so a repeated tap is ignored for this long at most. */
const PICKER_GUARD_MS = 2_000;

const pickResultSchema = z.union([
  z.object({ status: z.literal('picked'), name: z.string(), phoneNumbers: z.array(z.string()) }),
  z.object({ status: z.enum(['cancelled', 'denied']) }),
]);

type PickerState =
  | { status: 'idle' | 'denied' | 'failed' | 'noNumber' }
  | { status: 'choosingNumber'; name: string; numbers: PickedNumber[] };

export type ContactPicker = {
  state: PickerState;
  openPicker: () => Promise<void>;
  chooseNumber: (name: string, phone: string) => void;
  cancelChoice: () => void;
};

export function useContactPicker(onPick: (name: string, phone: string) => void): ContactPicker {
  const { contactPicker } = useServices();
  const { regionCode } = useDeviceLocale();
  const [state, setState] = useState<PickerState>({ status: 'idle' });
  const isOpeningRef = useRef(false);

  async function pickContact(): Promise<PickerState> {
    const result = pickResultSchema.parse(await contactPicker.pickContact());
    if (result.status !== 'picked')
      return { status: result.status === 'denied' ? 'denied' : 'idle' };

    const numbers = sortPickedNumbers(result.phoneNumbers, regionCode);
    if (numbers.length > 1) return { status: 'choosingNumber', name: result.name, numbers };
    onPick(result.name, numbers[0]?.text ?? '');
    return { status: numbers.length === 0 ? 'noNumber' : 'idle' };
  }

  return {
    state,
    openPicker: async () => {
      if (isOpeningRef.current) return;
      isOpeningRef.current = true;
      await tryWithTimeout(
        () => pickContact().then(setState, () => setState({ status: 'failed' })),
        PICKER_GUARD_MS,
      );
      isOpeningRef.current = false;
    },
    chooseNumber: (name, phone) => {
      onPick(name, phone);
      setState({ status: 'idle' });
    },
    cancelChoice: () => setState({ status: 'idle' }),
  };
}
