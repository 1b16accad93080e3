import { addPageRule } from '../../src/serialization/export/pdf/pageSetup.js';

const PRINT_FRAME_ID = 'print-frame';

function removePrintFrame() {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

/** Stands in for `fileExporter`: a PDF opens the print dialog, and text is downloaded. */
export const browserFileExporter = {
  async sharePdf({ html, pageSetup }) {
    removePrintFrame();
    const frame = document.createElement('iframe');
    frame.id = PRINT_FRAME_ID;
    frame.hidden = true;
    frame.srcdoc = addPageRule(html, pageSetup);
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    frame.contentWindow.print();
  },

  async shareText({ fileName, text, mimeType }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  deleteExportedFiles: removePrintFrame,
};
