import { useState, type ReactElement } from 'react';
import { DiscardGuard } from '../../components/DiscardGuard';
import { useSendInvitationsMutation } from '../../hooks/invitations';
import { AddressListStep } from './components/AddressListStep';
import { PreviewStep, type PreviewedList } from './components/PreviewStep';
import { SentStep } from './components/SentStep';

export function BulkInvitationScreen(): ReactElement {
  const [pastedText, setPastedText] = useState('');
  const [previewedList, setPreviewedList] = useState<PreviewedList | null>(
    null,
  );
  const sendMutation = useSendInvitationsMutation();

  if (sendMutation.data) {
    return <SentStep batch={sendMutation.data} />;
  }

  const closePreview = (): void => {
    setPreviewedList(null);
    sendMutation.reset();
  };

  if (previewedList) {
    return (
      <PreviewStep
        list={previewedList}
        sendMutation={sendMutation}
        onBack={closePreview}
      />
    );
  }
  return (
    <>
      <AddressListStep
        text={pastedText}
        onChangeText={setPastedText}
        onPreviewed={setPreviewedList}
      />
      <DiscardGuard isDirty={pastedText.trim() !== ''} />
    </>
  );
}
