/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {VNode} from 'preact';
import {Intro} from './components/Intro';
import {PageLayout} from './components/PageLayout';
import {useMessages} from './i18n';

export function ErrorPage({
  kind,
}: {
  kind: 'rateLimited' | 'unavailable';
}): VNode {
  const messages = useMessages();

  return (
    <PageLayout>
      <div class="prompt">
        <Intro illustration="net" {...messages[kind]} />
        {/* An empty href requests the current URL again. */}
        <a class="button button--primary" href="">
          {messages.retry}
        </a>
      </div>
    </PageLayout>
  );
}
