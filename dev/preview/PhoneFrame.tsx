import {type ReactElement, useEffect, useRef} from 'react';

import type {PhoneHandle} from '../phone/phoneHandle';
import {PHONE_READY_EVENT} from '../phone/phoneReadyEvent';

interface PhoneFrameProps {
  query: URLSearchParams;
  /** Called after each load of the frame. */
  onReady: (phone: PhoneHandle | undefined) => void;
}

/** The frame gives the app a window of a phone's size, and its own root for modals. */
export function PhoneFrame({query, onReady}: PhoneFrameProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    const frame = frameRef.current;
    const reportPhone = (): void => onReady(frame?.contentWindow?.phone);
    frame?.addEventListener(PHONE_READY_EVENT, reportPhone);
    return () => frame?.removeEventListener(PHONE_READY_EVENT, reportPhone);
  }, [onReady]);

  return <iframe ref={frameRef} title="Phone" src={`/phone.html?${query}`} />;
}
