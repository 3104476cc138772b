import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { TextInput, View } from 'react-native';

import { FieldError } from '@/components/forms/FieldError';
import { IconButton } from '@/components/IconButton';
import { useColor } from '@/components/theme/colors';
import { type Consultation, MAXIMUM_BODY_LENGTH, measureBody } from '@/lib/consultations/message';
import { formatInteger } from '@/lib/numbers/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useChatService, useOwnParty } from '@/stores/chat';
import { useDevice } from '@/stores/device';

import { useDraft } from '../hooks/useDraft';

const LENGTH_ERROR = `A message can have up to ${formatInteger(MAXIMUM_BODY_LENGTH)} characters. Send this one in parts.`;

export function Composer({ consultation }: { consultation: Consultation }) {
  const navigation = useAppNavigation();
  const chat = useChatService();
  const party = useOwnParty();
  const { haptics } = useDevice();
  const placeholderColor = useColor('muted');
  const [draft, setDraft] = useDraft(consultation.id);
  const length = measureBody(draft);
  const isTooLong = length > MAXIMUM_BODY_LENGTH;

  function sendDraft() {
    chat.sendText(consultation.id, draft.trim());
    setDraft('');
    haptics.play('impact');
  }

  return (
    <>
      <FieldError message={isTooLong ? LENGTH_ERROR : null} />
      <View className="flex-row items-end gap-2">
        {party === 'member' && (
          <IconButton
            icon={ChartColumn}
            color="accent"
            label="Share a summary"
            onPress={() =>
              navigation.navigate('ShareSummary', {
                consultationId: consultation.id,
                professionalName: consultation.professional.name,
              })
            }
          />
        )}
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={placeholderColor}
          maxFontSizeMultiplier={2}
          value={draft}
          onChangeText={setDraft}
          className="max-h-36 min-h-11 min-w-0 flex-1 rounded-[22px] bg-surface px-4 py-2.5 font-normal text-[16px] text-foreground"
        />
        <IconButton
          icon={ArrowUp}
          color="accent-foreground"
          label="Send"
          className="bg-accent"
          isDisabled={length === 0 || isTooLong}
          onPress={sendDraft}
        />
      </View>
    </>
  );
}
