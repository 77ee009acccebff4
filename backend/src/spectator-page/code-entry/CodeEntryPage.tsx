/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {VNode} from 'preact';
import {useState} from 'preact/hooks';
import {Intro} from '../components/Intro';
import {Notice} from '../components/Notice';
import {PageLayout} from '../components/PageLayout';
import {useMessages} from '../i18n';
import {CODE_ENTRY_PATH} from '../paths';
import {CodeField} from './CodeField';

const ERROR_ELEMENT_ID = 'code-error';

type CodeError = 'notFound' | 'incompleteCode';

export function CodeEntryPage({
  initialError,
}: {
  initialError: CodeError | null;
}): VNode {
  const messages = useMessages();
  const [error, setError] = useState(initialError);

  return (
    <PageLayout>
      <form class="prompt" method="get" action={CODE_ENTRY_PATH}>
        <Intro illustration="court" {...messages.codeEntry} />
        <div>
          <CodeField
            errorElementId={error === null ? undefined : ERROR_ELEMENT_ID}
            onEdit={() => setError(null)}
            onIncomplete={() => setError('incompleteCode')}
          />
          <div id={ERROR_ELEMENT_ID}>
            {error !== null && (
              <Notice tone="error" icon="alert" {...messages[error]} />
            )}
          </div>
        </div>
        <button class="button button--primary" type="submit">
          {messages.followMatch}
        </button>
      </form>
    </PageLayout>
  );
}
