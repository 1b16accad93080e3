/** Presses the control `name` of a Playwright `app`, and answers its file picker with `text`. */
export async function chooseBrowserFile({ app, page }, name, { fileName = 'schedule.ics', text }) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), app.press(name)]);
  await fileChooser.setFiles({
    name: fileName,
    mimeType: 'text/calendar',
    buffer: Buffer.from(text),
  });
}
