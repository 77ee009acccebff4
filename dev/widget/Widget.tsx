import type {ReactElement} from 'react';

import type {WidgetSize} from '../../src/services/WidgetHost';
import type {WidgetRenderer} from '../phone/services/createBrowserDevice';
import {getWidgetStyle} from './widgetStyles';
import {createWidgetTree, type WidgetNode} from './widgetTree';

interface WidgetProps {
  renderWidget: WidgetRenderer;
  size: WidgetSize;
  onOpenUri: (uri: string) => void;
}

/** Draws the app's real widget JSX, as a launcher would. */
export function Widget({
  renderWidget,
  size,
  onOpenUri,
}: WidgetProps): ReactElement {
  const rootNode = createWidgetTree(renderWidget(size));
  const uri = rootNode.props.clickActionData?.uri;

  return (
    <button
      data-testid="widget"
      aria-label={rootNode.props.accessibilityLabel}
      style={{width: size.widthDp, height: size.heightDp, textAlign: 'left'}}
      onClick={() => uri && onOpenUri(uri)}>
      <WidgetView node={rootNode} />
    </button>
  );
}

function WidgetView({node}: {node: WidgetNode}): ReactElement {
  const {svgString, text} = node.props;
  const style = getWidgetStyle(node);

  if (svgString !== undefined) {
    return (
      <img
        src={`data:image/svg+xml,${encodeURIComponent(svgString)}`}
        alt=""
        style={style}
      />
    );
  }
  return (
    <div style={style}>
      {text}
      {node.children.map((child, index) => (
        <WidgetView key={index} node={child} />
      ))}
    </div>
  );
}
