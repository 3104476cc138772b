import FileX from 'lucide-react-native/icons/file-x';

import { StateCard } from '@/components/feedback/StateCard';
import { useAppNavigation, useRouteParameters } from '@/navigation/hooks';

import { PdfLayout } from '../labs/components/PdfLayout';

/** Shows the picked file before its upload. */
export function ReportPreviewScreen() {
  const { uri } = useRouteParameters<'ReportPreview'>();
  const navigation = useAppNavigation();
  return (
    <PdfLayout
      title="Check the report"
      uri={uri}
      note="Not uploaded yet"
      fallback={
        <StateCard
          icon={FileX}
          color="danger"
          title="This PDF won't open"
          message="It may be damaged or have a password. Choose another file."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      }
    />
  );
}
