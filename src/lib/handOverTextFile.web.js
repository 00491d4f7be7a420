// Safari reads the file some time after the click.
const KEEP_MS = 60_000;

export async function handOverTextFile({ name, text, mimeType }) {
  const href = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
}
