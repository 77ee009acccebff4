import {buildWidgetTree} from 'react-native-android-widget/src/api/build-widget-tree';

import type {AppServices} from '../../services/AppServices';

/** 4×2 cells on a typical phone. */
export const DEFAULT_WIDGET_SIZE = {widthDp: 340, heightDp: 200};

export function listWidgetTexts(tree): string[] {
  return tree.type === 'TextWidget'
    ? [tree.props.text]
    : tree.children.flatMap(listWidgetTexts);
}

/** Returns a function that lists the texts that the launcher drew last. */
export function spyOnWidgetTexts(services: AppServices): () => string[] {
  const updateWidgets = jest.spyOn(services.widgetHost, 'updateWidgets');
  return () => {
    const [renderWidget] = updateWidgets.mock.lastCall;
    return listWidgetTexts(buildWidgetTree(renderWidget(DEFAULT_WIDGET_SIZE)));
  };
}
