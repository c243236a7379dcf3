/** Copies the text, and records it where a test can read it. */
export async function shareText(text: string): Promise<void> {
  document.body.dataset.sharedText = text;
  // The clipboard is unavailable without focus or permission.
  await navigator.clipboard.writeText(text).catch(console.warn);
}
