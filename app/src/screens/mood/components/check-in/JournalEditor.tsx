import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Glow } from '@/components/Glow';
import { useHardwareBack } from '@/components/hooks/useHardwareBack';
import { IconButton } from '@/components/IconButton';
import { getMoodColor } from '@/components/mood/mood-scores';
import { MoodFace } from '@/components/mood/MoodFace';
import { Text } from '@/components/Text';
import { useColor } from '@/components/theme/colors';
import { MAX_FONT_SCALE } from '@/components/theme/font-scale';
import { Touchable } from '@/components/Touchable';
import { MOOD_ENTRY_LIMITS } from '@/lib/mood/entry';
import { appendPrompt, listJournalPrompts } from '@/lib/mood/journal-prompts';

import type { CheckInForm } from '../../hooks/useCheckInForm';
import { DraftCaption } from './DraftCaption';

/** Fills the screen in place of the check-in sheet, and edits the same form. */
export function JournalEditor({ form, onClose }: { form: CheckInForm; onClose: () => void }) {
  const { score, journal } = form.values;
  const inputRef = useRef<TextInput>(null);
  const placeholderColor = useColor('muted');
  useHardwareBack(onClose);

  function insertPrompt(prompt: string) {
    form.setField('journal', appendPrompt(journal, prompt));
    inputRef.current?.focus();
  }

  return (
    <View aria-modal role="dialog" aria-label="Journal" className="flex-1 bg-background">
      <View className="absolute inset-x-0 top-0 h-72">
        <Glow color={score === null ? 'mood' : getMoodColor(score)} />
      </View>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 gap-3 px-4 pt-safe-offset-2 pb-safe-offset-3">
          <View className="flex-row items-center gap-3">
            {score !== null && <MoodFace score={score} size={44} />}
            <Text variant="section" role="heading" className="flex-1">
              Journal
            </Text>
            <Button isCompact label="Done" onPress={onClose} />
          </View>
          <TextInput
            ref={inputRef}
            autoFocus
            multiline
            aria-label="Journal"
            placeholder="Write as much or as little as you like."
            placeholderTextColor={placeholderColor}
            textAlignVertical="top"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            maxLength={MOOD_ENTRY_LIMITS.journalLength}
            value={journal}
            onChangeText={(text) => form.setField('journal', text)}
            className="flex-1 px-1 py-2 font-normal text-[17px] text-foreground leading-6.5"
          />
          <PromptCard score={score} onSelect={insertPrompt} />
          <DraftCaption status={form.draftStatus} />
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

interface PromptCardProps {
  score: number | null;
  onSelect: (prompt: string) => void;
}

function PromptCard({ score, onSelect }: PromptCardProps) {
  const prompts = listJournalPrompts(score);
  const [promptIndex, setPromptIndex] = useState(0);
  const prompt = prompts[promptIndex] ?? '';
  const showNextPrompt = () => setPromptIndex((promptIndex + 1) % prompts.length);
  return (
    <Card className="flex-row items-center py-2.5 pr-2.5">
      <Touchable
        className="min-h-11 flex-1 justify-center"
        onPress={() => {
          onSelect(prompt);
          showNextPrompt();
        }}
      >
        <Text variant="caption" maxFontSizeMultiplier={1.3}>
          Tap to use this prompt
        </Text>
        <Text variant="label" maxFontSizeMultiplier={1.3}>
          {prompt}
        </Text>
      </Touchable>
      <IconButton icon={RefreshCw} label="Another prompt" onPress={showNextPrompt} />
    </Card>
  );
}
