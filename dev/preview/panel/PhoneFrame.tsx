import type {ReactElement} from 'react';
import type {PreviewPhone} from '../phone/PreviewPhone';

interface PhoneFrameProps {
  title: string;
  phone: PreviewPhone | undefined;
  onLoad: (phone: PreviewPhone | undefined) => void;
}

/** Each phone has its own window, so its dimensions and its sheets stay inside the frame. */
export function PhoneFrame({title, phone, onLoad}: PhoneFrameProps): ReactElement {
  const notifier = phone?.device.notifier;
  const notification = notifier?.displayed.at(-1);
  return (
    <figure>
      <iframe
        title={title}
        src="./phone.html"
        onLoad={event => onLoad(event.currentTarget.contentWindow?.phone)}
      />
      <figcaption>{title}</figcaption>
      {notifier && notification && (
        <div className="notification">
          <button onClick={() => notifier.press(notification)}>
            <strong>{notification.title}</strong> {notification.body}
          </button>
          <button aria-label="Dismiss notifications" onClick={() => notifier.cancelAll()}>
            ×
          </button>
        </div>
      )}
    </figure>
  );
}
