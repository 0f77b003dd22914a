import fc from 'fast-check';
import type { ApiDescription } from '../../src/pages/api-description';
import type { Call } from './rules';

/** None of these could be taken for a host name, so no call leaves for anywhere. */
export const JUNK: unknown[] = [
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

export const junk = fc.constantFrom(...JUNK);

type Request = Call & { path: string };
type Spoiler = [place: string, spoil: (call: Request, value: unknown) => Request];

function inAddress(value: unknown): string {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  // A lone surrogate has no UTF-8, so it goes as the bytes that a careless client would write.
  return text.split('\ud800').map(encodeURIComponent).join('%ED%A0%80');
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
  return [
    ...segments.flatMap((segment, index): Spoiler[] =>
      /^:|\*/.test(segment) ? [[segment, withSegment(index)]] : [],
    ),
    ...[...queries].map((name): Spoiler => [`?${name}`, withQuery(name)]),
    ...[...fields].map((name): Spoiler => [name, withField(name)]),
    ...(hasJson ? [['the body', (valid, body) => ({ ...valid, body })] satisfies Spoiler] : []),
  ];
}
