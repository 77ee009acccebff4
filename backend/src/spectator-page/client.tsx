/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {hydrate} from 'preact';
import {App, type AppProps, ROOT_ELEMENT_ID} from './App';

const rootElement = document.getElementById(ROOT_ELEMENT_ID);
if (rootElement?.dataset.props === undefined) {
  throw new Error(`Element #${ROOT_ELEMENT_ID} with data-props is missing`);
}

const props: AppProps = JSON.parse(rootElement.dataset.props);
hydrate(<App {...props} />, rootElement);
