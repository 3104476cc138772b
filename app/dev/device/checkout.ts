import type { Checkout } from '@/device/checkout';

/** Covers the app with a frame, until public/checkout-return.html reports the return. */
export const checkout: Checkout = {
  returnUrl: `${window.location.origin}/checkout-return.html`,
  openPage: (url) =>
    new Promise((resolve) => {
      const frame = document.createElement('iframe');
      frame.title = 'Checkout';
      frame.src = url;
      frame.style.cssText = 'position:fixed;inset:0;width:100%;height:100%;border:0;z-index:1000';
      window.addEventListener('message', function closeFrame({ source, data }) {
        if (source !== frame.contentWindow || data !== 'checkout-returned') return;
        window.removeEventListener('message', closeFrame);
        frame.remove();
        resolve();
      });
      document.body.append(frame);
    }),
};
