import Lock from 'lucide-react-native/icons/lock';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { useToasts } from '@/components/feedback/useToasts';
import { describeClosing } from '@/lib/consultations/describe-consultation';
import type { Consultation } from '@/lib/consultations/message';
import { useAppNavigation } from '@/navigation/hooks';
import { useOwnParty } from '@/stores/chat';
import { useDevice } from '@/stores/device';

import { useDraft } from '../hooks/useDraft';

export function ClosedFooter({ consultation }: { consultation: Consultation }) {
  const navigation = useAppNavigation();
  const party = useOwnParty();
  const { clipboard } = useDevice();
  const { showMessage, showError } = useToasts();
  const [draft, setDraft] = useDraft(consultation.id);

  async function moveDraftToClipboard() {
    await clipboard.copyText(draft);
    setDraft('');
    showMessage('Draft copied');
  }

  return (
    <Card>
      <CardHeader
        icon={Lock}
        color="muted"
        title="This conversation is closed"
        subtitle={describeClosing(consultation, party)}
      />
      {draft !== '' && (
        <Button
          isCompact
          variant="secondary"
          label="Copy your unsent draft"
          onPress={() => void moveDraftToClipboard().catch(showError)}
        />
      )}
      {party === 'member' && (
        <Button
          isCompact
          variant="secondary"
          label="Start a new conversation"
          onPress={() => navigation.navigate('Professionals')}
        />
      )}
    </Card>
  );
}
