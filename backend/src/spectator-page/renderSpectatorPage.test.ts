import type {Language, SpectatorView} from '@wristpoint/domain';
import {renderSpectatorPage, type SpectatorPage} from '.';
import {
  createGamePoints,
  createTestState,
  createTestView,
} from '@wristpoint/domain/testing';

function renderPage(page: SpectatorPage, language: Language = 'en') {
  return renderSpectatorPage({
    page,
    language,
    publicUrl: 'https://example.com',
  });
}

function renderMatch(overrides: Partial<SpectatorView> = {}) {
  return renderPage({kind: 'match', view: createTestView(overrides)});
}

function getBodyText(html: string) {
  return html.slice(html.indexOf('<body>')).replace(/(<[^>]*>|\s)+/g, ' ');
}

describe('match page', () => {
  it('has the points in the first response', () => {
    const html = renderMatch({state: createTestState('AAB')});

    expect(getBodyText(html)).toContain('Alex 30 Marta 15');
  });

  it('lists the games and tiebreak points of each set', () => {
    const tiebreakSet = createGamePoints('AB'.repeat(6)) + 'BBAAAAAAA';

    const html = renderMatch({
      state: createTestState(tiebreakSet + createGamePoints('B')),
    });

    expect(getBodyText(html)).toContain(
      'Alex 7 Tiebreak 7 0 Marta 6 Tiebreak 2 1',
    );
  });

  it('labels the serving player in doubles', () => {
    const html = renderMatch({
      state: createTestState(createGamePoints('AB'), {isDoubles: true}),
    });

    expect(html).toContain('aria-label="Player 2 serving"');
  });

  it('shows statistics from the point log', () => {
    const html = renderMatch({state: createTestState('BBBAB')});

    expect(getBodyText(html)).toContain(
      '1 Points won 4 0/0 Break points won 1/2',
    );
  });

  it('omits the statistics of a state without a point log', () => {
    const html = renderMatch({
      state: {...createTestState('AAB'), pointWinners: undefined},
    });

    expect(getBodyText(html)).not.toContain('Points won');
  });

  it('waits for the first point before any state is published', () => {
    const html = renderMatch({state: null});

    expect(getBodyText(html)).toContain('Waiting for the first point');
  });

  it.each(['</script><b>', '</title><b>', '"><b>'])(
    'creates no element from the name %s',
    sideAName => {
      const html = renderMatch({sideAName});

      expect(html).not.toContain('<b>');
    },
  );

  it('escapes the quotes of a name in an attribute', () => {
    const html = renderMatch({sideAName: 'Alex "Ace"'});

    expect(html).toContain('content="Alex &quot;Ace&quot; vs Marta"');
  });

  it('has no inline script', () => {
    expect(renderMatch().match(/<script.*?<\/script>/g)).toEqual([
      '<script defer src="/assets/client.js"></script>',
    ]);
  });

  it('has no inline style', () => {
    expect(renderMatch()).not.toMatch(/<style| style=/);
  });
});

describe('document head', () => {
  it.each([
    ['og:title', 'Alex vs Marta'],
    ['og:description', 'Tennis · 30-15'],
    ['og:url', 'https://example.com/s/K7MQ4X'],
    ['og:image', 'https://example.com/assets/link-preview.png'],
  ])('sets %s to %s', (property, expectedContent) => {
    expect(renderMatch()).toContain(
      `<meta property="${property}" content="${expectedContent}"/>`,
    );
  });

  it('excludes the page from search indexes', () => {
    expect(renderMatch()).toContain('<meta name="robots" content="noindex"/>');
  });

  it('declares the language', () => {
    expect(renderPage({kind: 'codeEntry'}, 'es')).toContain('<html lang="es">');
  });
});

describe('pages without a match', () => {
  it.each([
    ['codeEntry', 'en', 'Enter the match code'],
    ['notFound', 'en', 'Code not found'],
    ['notFound', 'es', 'Código no encontrado'],
    ['rateLimited', 'en', 'Too many attempts'],
    ['unavailable', 'en', 'We can’t load the score'],
  ] as const)('renders %s in %s with "%s"', (kind, language, expectedText) => {
    const html = renderPage({kind}, language);

    expect(getBodyText(html)).toContain(expectedText);
  });

  it.each(['codeEntry', 'notFound'] as const)(
    'renders %s with a form for GET /s?code=',
    kind => {
      expect(renderPage({kind})).toMatch(
        /<form [^>]*method="get" action="\/s">.*<input [^>]*name="code"/,
      );
    },
  );
});
