import {createTelUrl} from '../../domain/emergency/phoneCalls';
import {useServices} from '../../services/ServicesContext';
import {useDialog} from '../../shared/dialog/useDialog';
import {ManualDialSheet} from './ManualDialSheet';

/** Returns a function that opens the dialer, or shows the number where the dialer does not open. */
export function useCall(): (phoneNumber: string) => Promise<void> {
  const {clipboard, device, urlOpener} = useServices();
  const {showSheet} = useDialog();

  async function showNumber(phoneNumber: string): Promise<void> {
    await showSheet(close => (
      <ManualDialSheet
        phoneNumber={phoneNumber}
        onCopy={() => clipboard.setString(phoneNumber)}
        onClose={() => close(null)}
      />
    ));
  }

  return function callNumber(phoneNumber) {
    const url = createTelUrl(phoneNumber, device.os);
    return url === null
      ? showNumber(phoneNumber)
      : urlOpener.open(url).catch(() => showNumber(phoneNumber));
  };
}
