import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { addPageRule } from '../serialization/export/pdf/pageSetup.js';
import { deleteTransferDirectory, resetTransferDirectory } from './transferDirectory.js';

/**
 * Opens the share sheet on a temporary file. `fileName` includes the extension. Both share
 * functions resolve when the sheet closes, shared or dismissed, and reject on failure.
 */
export const fileExporter = {
  /** `pageSetup` is a result of `getPageSetup`. */
  async sharePdf({ fileName, html, pageSetup }) {
    const file = new File(resetTransferDirectory(), fileName);
    const { uri } = await printToFileAsync(createPrintOptions(html, pageSetup));
    // expo-print names its output with a UUID, and the share sheet shows the name on disk.
    await new File(uri).move(file);
    await shareFile(file, 'application/pdf');
  },

  async shareText({ fileName, text, mimeType }) {
    const file = new File(resetTransferDirectory(), fileName);
    // Bytes, so that no native string conversion can drop a byte order mark.
    file.write(new TextEncoder().encode(text));
    await shareFile(file, mimeType);
  },

  deleteExportedFiles: deleteTransferDirectory,
};

function createPrintOptions(html, pageSetup) {
  const { width, height, margin } = pageSetup;
  if (Platform.OS === 'ios') {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    return { html, width, height, margins };
  }
  // Android has no `margins` option, and its default `textZoom` follows the system font size.
  return { html: addPageRule(html, pageSetup), width, height, textZoom: 100 };
}

async function shareFile(file, mimeType) {
  try {
    await shareAsync(file.uri, { mimeType, dialogTitle: file.name });
  } finally {
    // On Android the receiving app can read the file after the sheet has closed.
    if (Platform.OS === 'ios') deleteTransferDirectory();
  }
}
