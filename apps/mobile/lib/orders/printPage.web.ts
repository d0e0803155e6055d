const FRAME_ID = 'printed-page';

/** expo-print would print the app's own window, so the page goes into an unseen frame. */
export async function printPage(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  frame.sandbox.add('allow-modals', 'allow-same-origin');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}
