/** Presses a control that opens the file picker, and chooses a file with this name and content. */
export async function chooseFile(page, control, name, bytes) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}
