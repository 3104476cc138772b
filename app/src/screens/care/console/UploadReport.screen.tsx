import { zodResolver } from '@hookform/resolvers/zod';
import Replace from 'lucide-react-native/icons/replace';
import Upload from 'lucide-react-native/icons/upload';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { DiscardGuard, useCloseForm } from '@/components/feedback/DiscardGuard';
import { Notice } from '@/components/feedback/Notice';
import { RequestError } from '@/components/feedback/RequestError';
import { useToasts } from '@/components/feedback/useToasts';
import { FormTextField } from '@/components/forms/FormTextField';
import { StackLayout } from '@/layouts/Stack.layout';
import { formatTestNames } from '@/lib/labs/labels';
import { useRouteParameters } from '@/navigation/hooks';
import { getErrorMessage } from '@/services/api/error-messages';
import { hasErrorCode } from '@/services/api/errors';

import { BookingSummaryCard } from '../labs/components/BookingSummaryCard';
import { ReportFileCard } from './components/ReportFileCard';
import { useReportPicker } from './hooks/useReportPicker';
import { useReportUpload } from './hooks/useReportUpload';

const FILE_ERROR_CODES = ['report_invalid', 'request_too_large'] as const;

const formSchema = z.object({
  confirmedName: z.string().trim().min(1, 'Type the name that is printed on the report.'),
});

export function UploadReportScreen() {
  const { booking } = useRouteParameters<'UploadReport'>();
  const picker = useReportPicker();
  const { mutation, sentFraction, cancelUpload } = useReportUpload(booking.id);
  const { showMessage } = useToasts();
  const closeForm = useCloseForm();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { confirmedName: '' },
  });
  const isReplacement = booking.report_uploaded_at !== null;
  const isFieldError = hasErrorCode(mutation.error, 'name_mismatch', ...FILE_ERROR_CODES);

  function showFieldError(error: Error) {
    const message = getErrorMessage(error);
    if (hasErrorCode(error, 'name_mismatch')) setError('confirmedName', { message });
    if (hasErrorCode(error, ...FILE_ERROR_CODES)) picker.setErrorMessage(message);
  }

  function submitForm() {
    const { report } = picker;
    picker.setErrorMessage(report ? null : "Choose the report's PDF.");
    void handleSubmit(({ confirmedName }) => {
      if (!report) return;
      mutation.mutate(
        { report, confirmedName },
        {
          onSuccess() {
            showMessage(isReplacement ? 'Report replaced' : 'Report added');
            closeForm();
          },
          onError: showFieldError,
        },
      );
    })();
  }

  return (
    <StackLayout
      title={isReplacement ? 'Replace report' : 'Add report'}
      footer={
        <View className="gap-2">
          <RequestError error={isFieldError ? null : mutation.error} />
          <Button
            icon={Upload}
            label={mutation.isPending ? 'Uploading' : 'Upload report'}
            isBusy={mutation.isPending}
            onPress={submitForm}
          />
        </View>
      }
    >
      <BookingSummaryCard
        title={booking.contact.name}
        slot={booking}
        note={formatTestNames(booking.tests)}
      />
      {isReplacement && (
        <Notice
          icon={Replace}
          color="mood"
          message="This permanently replaces the earlier report."
        />
      )}
      <ReportFileCard
        picker={picker}
        sentFraction={mutation.isPending ? sentFraction : null}
        onCancelUpload={cancelUpload}
      />
      <FormTextField
        control={control}
        name="confirmedName"
        label="Name on the report"
        hint="Type it from the PDF. It must match this booking, so nobody gets someone else's results."
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        maxLength={80}
        readOnly={mutation.isPending}
      />
      <DiscardGuard
        hasUnsavedChanges={picker.report !== null || formState.isDirty}
        message="The report hasn't been uploaded."
      />
    </StackLayout>
  );
}
