import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { FieldError } from '@/components/forms/FieldError';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { formatByteCount } from '@/lib/numbers/format';
import { useAppNavigation } from '@/navigation/hooks';

import type { useReportPicker } from '../hooks/useReportPicker';

const BADGE_SIZE = 64;

interface ReportFileCardProps {
  picker: ReturnType<typeof useReportPicker>;
  /** From 0 to 1 during an upload, and null otherwise. */
  sentFraction: number | null;
  onCancelUpload: () => void;
}

export function ReportFileCard({ picker, sentFraction, onCancelUpload }: ReportFileCardProps) {
  const navigation = useAppNavigation();
  const { report } = picker;
  return (
    <Card glow={{ color: 'calm', origin: 'top' }} className="pt-6">
      <View className="items-center gap-0.5 pb-1">
        {sentFraction === null ? (
          <IconBadge
            icon={report ? FileText : FileUp}
            color="calm"
            size={BADGE_SIZE}
            isSolid={report !== null}
          />
        ) : (
          <ProgressRing progress={sentFraction} color="calm" size={BADGE_SIZE} strokeWidth={5}>
            <Text variant="label" maxFontSizeMultiplier={1.2} className="tabular-nums">
              {Math.round(sentFraction * 100)}%
            </Text>
          </ProgressRing>
        )}
        <Text variant="heading" role="heading" className="mt-2 text-center">
          {report?.name ?? 'No file chosen'}
        </Text>
        <Text variant="caption" className="text-center">
          {report ? formatByteCount(report.byteCount) : 'A PDF of up to 20 MB, without a password'}
        </Text>
      </View>
      <FieldError message={picker.errorMessage} />
      {sentFraction === null ? (
        <View className="flex-row flex-wrap gap-2">
          {report && (
            <Button
              isCompact
              variant="secondary"
              icon={Eye}
              label="View"
              className="grow"
              onPress={() => navigation.navigate('ReportPreview', { uri: report.copy.uri })}
            />
          )}
          <Button
            isCompact
            variant="secondary"
            label={report ? 'Choose another' : 'Choose PDF'}
            isBusy={picker.isPicking}
            className="grow"
            onPress={picker.pickFile}
          />
        </View>
      ) : (
        <Button isCompact variant="secondary" label="Stop upload" onPress={onCancelUpload} />
      )}
    </Card>
  );
}
