import {type ReactElement, useState} from 'react';

import {useObservable} from '../common/observable';
import type {PhoneHandle} from '../phone/phoneHandle';
import {Widget} from '../widget/Widget';
import {SegmentedControl} from './controls/SegmentedControl';

/** `small` is the provider's minimum size, and `medium` a typical 4×2 cell area. */
const WIDGET_SIZES = {
  small: {widthDp: 250, heightDp: 110},
  medium: {widthDp: 320, heightDp: 180},
  large: {widthDp: 356, heightDp: 260},
};
const SIZE_LABELS = {small: 'Small', medium: 'Medium', large: 'Large'};

interface WidgetPanelProps {
  phone: PhoneHandle;
  onOpenApp: () => void;
}

export function WidgetPanel({
  phone,
  onOpenApp,
}: WidgetPanelProps): ReactElement {
  const [size, setSize] = useState<keyof typeof WIDGET_SIZES>('medium');
  const renderWidget = useObservable(phone.widgetRenderer);

  function openUri(uri: string): void {
    phone.services.deepLinks.openUrl(uri);
    onOpenApp();
  }

  return (
    <section className="panel">
      <header>
        <h2>Widget</h2>
        <SegmentedControl
          label="Widget size"
          labels={SIZE_LABELS}
          value={size}
          onChange={setSize}
        />
      </header>
      <div className="wallpaper">
        {renderWidget ? (
          <Widget
            renderWidget={renderWidget}
            size={WIDGET_SIZES[size]}
            onOpenUri={openUri}
          />
        ) : (
          'The widget appears once the app has started.'
        )}
      </div>
    </section>
  );
}
