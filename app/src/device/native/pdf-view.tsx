import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../pdf-view';

const FIT_WIDTH = 0;

export function PdfView({ uri, onLoad, onError }: PdfViewProps) {
  return (
    <Pdf
      source={{ uri }}
      // The default is true, which turns certificate verification off.
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      maxScale={5}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onError={() => onError()}
      renderActivityIndicator={() => <></>}
      style={{ flex: 1, backgroundColor: 'transparent' }}
    />
  );
}
