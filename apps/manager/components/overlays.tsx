import { ConfirmHost } from './confirm';
import { ToastHost } from './toast';

/** Mounted once, above the navigator: it shows what `confirm` and `showToast` ask for. */
export function Overlays() {
  return (
    <>
      <ConfirmHost />
      <ToastHost />
    </>
  );
}
