import { useState, type ReactElement } from 'react';
import { ConsentSheet } from '../components/ConsentSheet';
import { runAfterSheetCloses } from '../components/sheetDismissal';
import { useMembership, useUpdateMeMutation } from './me';

interface ConsentGate {
  /** Runs `action` once the member has agreed to what others see, requesting consent first if necessary. */
  requireConsent: (action: () => void) => void;
  consentSheet: ReactElement;
}

export function useConsentGate(): ConsentGate {
  const { member } = useMembership();
  const updateMe = useUpdateMeMutation();
  const [pending, setPending] = useState<{ action: () => void } | null>(null);

  const closeSheet = (): void => {
    setPending(null);
    updateMe.reset();
  };

  const saveConsent = (): void =>
    updateMe.mutate(
      { hasConsented: true },
      {
        onSuccess: () => {
          setPending(null);
          runAfterSheetCloses(() => pending?.action());
        },
      },
    );

  return {
    requireConsent: action =>
      member.hasConsented ? action() : setPending({ action }),
    consentSheet: (
      <ConsentSheet
        isOpen={pending !== null}
        isSaving={updateMe.isPending}
        error={updateMe.error}
        onAgree={saveConsent}
        onClose={closeSheet}
      />
    ),
  };
}
