import { duringExcursion } from '../lock/excursion';

/** A browser makes PDFs through its print dialog. The page is printed from a frame in which no script may run. */
export const sendPdf = async (name: string, html: string): Promise<void> => {
  const frame = document.createElement('iframe');
  frame.title = name;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.ariaHidden = 'true';
  frame.tabIndex = -1;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.srcdoc = html;
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  // Some browsers return from print() while their dialog still reads the frame, so it goes at the next touch or key.
  for (const event of ['pointerdown', 'keydown'])
    addEventListener(event, () => frame.remove(), { once: true, capture: true });
  await duringExcursion(async () => frame.contentWindow?.print());
};
