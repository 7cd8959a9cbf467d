import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewerProps } from '../pdfViewer';
import { savedPdf } from './pdfFiles';

const FIT_WIDTH = 0;

export function PdfViewer({ path, onLoad, onPageChange, onError }: PdfViewerProps) {
  return (
    <View style={styles.gutter}>
      <Pdf
        // A reused view would open the next puzzle on the page where the last one was left.
        key={path}
        source={{ uri: savedPdf(path).uri }}
        fitPolicy={FIT_WIDTH}
        spacing={12}
        enableDoubleTapZoom
        trustAllCerts={false}
        // The default flashes a download's "0.00%".
        renderActivityIndicator={() => <View />}
        onLoadComplete={(pageCount) => onLoad(pageCount)}
        onPageChanged={(page) => onPageChange(page)}
        onError={() => onError()}
        style={styles.pages}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gutter: { flex: 1, paddingTop: 16, paddingHorizontal: 16 },
  // Not quite clear: Android drops a clear background, and its viewer then paints white.
  pages: { flex: 1, backgroundColor: '#00000001' },
});
