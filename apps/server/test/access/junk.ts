import fc from 'fast-check';
import type { ApiDescription } from '../../src/pages/api-description';
import type { Call } from './rules';

export const SEED = 7;

/** Values that random ones would seldom hit. None could be taken for a host name. */
export const EDGE_VALUES: unknown[] = [
  null,
  true,
  '',
  ' ',
  'a\0b',
  'a \ud800',
  "'; --",
  '% %00',
  'x '.repeat(3000),
  -1,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  [],
  [null],
  ['a\0b'],
  {},
  JSON.parse('{"__proto__": {"role": "owner"}}'),
  { constructor: { prototype: null }, toString: 1 },
];

const isAddress = (text: string) => URL.canParse(text) || URL.canParse(`https://${text.trim()}`);

/** Any UTF-16. What could name a host is padded, so that no call leaves for anywhere. */
const text = fc
  .oneof(
    fc.string(),
    fc.string({ unit: 'binary-ascii' }),
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.nat(0xffff).map((unit) => String.fromCharCode(unit)) }),
  )
  .map((drawn) => (isAddress(drawn) ? `x ${drawn} x` : drawn));

export const junk: fc.Arbitrary<unknown> = fc.oneof(
  fc.constantFrom(...EDGE_VALUES),
  text,
  fc.maxSafeInteger(),
  fc.double(),
  fc.anything({ maxDepth: 3, values: [text, fc.integer(), fc.boolean(), fc.constant(null)] }),
);

type Request = Call & { path: string };
type Spoiler = [place: string, spoil: (call: Request, value: unknown) => Request];

function inAddress(value: unknown): string {
  const written = typeof value === 'string' ? value : JSON.stringify(value);
  // A lone surrogate has no UTF-8, so it goes as the bytes that a careless client would write.
  return written
    .split(/\p{Surrogate}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

function withSegment(index: number): Spoiler[1] {
  return (call, value) => {
    const [path = '', ...query] = call.path.split('?');
    const segments = path.split('/').with(index, inAddress(value));
    return { ...call, path: [segments.join('/'), ...query].join('?') };
  };
}

function withQuery(name: string): Spoiler[1] {
  return (call, value) => {
    const [path, query = ''] = call.path.split('?');
    const others = query.split('&').filter((pair) => pair && !pair.startsWith(`${name}=`));
    return { ...call, path: `${path}?${[...others, `${name}=${inAddress(value)}`].join('&')}` };
  };
}

function withField(name: string): Spoiler[1] {
  return (call, value) => ({ ...call, body: { ...(call.body as object), [name]: value } });
}

function withHeader(name: string): Spoiler[1] {
  return (call, value) => ({ ...call, headers: { ...call.headers, [name]: inAddress(value) } });
}

/** Pages read it, and it is all that some calls take. */
const LANGUAGE: Spoiler = ['accept-language:', withHeader('accept-language')];

/** Every place in a call that takes input: those it fills, and those its schema also allows. */
export function spoilersOf(route: string, call: Request, api: ApiDescription): Spoiler[] {
  const [method = '', pattern = ''] = route.split(' ');
  const operation = api.paths[pattern.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
  const hasJson = call.body !== undefined && !(call.body instanceof FormData);
  const fields = new Set([
    ...Object.keys(hasJson ? (call.body as object) : {}),
    ...Object.keys(operation?.requestBody?.content?.['application/json']?.schema.properties ?? {}),
  ]);
  const queries = new Set([
    ...new URLSearchParams(call.path.split('?')[1]).keys(),
    ...(operation?.parameters ?? []).filter((part) => part.in === 'query').map(({ name }) => name),
  ]);
  const segments = pattern.split('/');
  const spoilers = [
    ...segments.flatMap((segment, index): Spoiler[] =>
      /^:|\*/.test(segment) ? [[segment, withSegment(index)]] : [],
    ),
    ...[...queries].map((name): Spoiler => [`?${name}`, withQuery(name)]),
    ...Object.keys(call.headers ?? {}).map((name): Spoiler => [`${name}:`, withHeader(name)]),
    ...[...fields].map((name): Spoiler => [name, withField(name)]),
    ...(hasJson ? [['the body', (valid, body) => ({ ...valid, body })] satisfies Spoiler] : []),
  ];
  const isPage = operation === undefined;
  return isPage || spoilers.length === 0 ? [...spoilers, LANGUAGE] : spoilers;
}
