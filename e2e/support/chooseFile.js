/** Runs `openPicker()`, and answers the file picker of `page` with a file of `text`. */
export async function chooseFile(page, openPicker, { fileName = 'schedule.ics', text }) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await fileChooser.setFiles({ name: fileName, mimeType: 'text/plain', buffer: Buffer.from(text) });
}
