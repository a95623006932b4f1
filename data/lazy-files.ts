/* eslint-disable @typescript-eslint/no-unsafe-return -- Metro evaluates a module at its first `require`, so launch evaluates none of these files. */

type FileLoader = () => unknown;

/** By the first letter of a word's ID. */
export const detailFiles: Record<string, FileLoader | undefined> = {
  a: () => require('./word-details/a.json'),
  b: () => require('./word-details/b.json'),
  c: () => require('./word-details/c.json'),
  d: () => require('./word-details/d.json'),
  e: () => require('./word-details/e.json'),
  f: () => require('./word-details/f.json'),
  g: () => require('./word-details/g.json'),
  h: () => require('./word-details/h.json'),
  i: () => require('./word-details/i.json'),
  j: () => require('./word-details/j.json'),
  k: () => require('./word-details/k.json'),
  l: () => require('./word-details/l.json'),
  m: () => require('./word-details/m.json'),
  n: () => require('./word-details/n.json'),
  o: () => require('./word-details/o.json'),
  p: () => require('./word-details/p.json'),
  q: () => require('./word-details/q.json'),
  r: () => require('./word-details/r.json'),
  s: () => require('./word-details/s.json'),
  t: () => require('./word-details/t.json'),
  u: () => require('./word-details/u.json'),
  v: () => require('./word-details/v.json'),
  w: () => require('./word-details/w.json'),
  x: () => require('./word-details/x.json'),
  y: () => require('./word-details/y.json'),
  z: () => require('./word-details/z.json'),
};

export const translationFiles = {
  'zh-Hans': (): unknown => require('./translations/zh-Hans.json'),
  es: (): unknown => require('./translations/es.json'),
  hi: (): unknown => require('./translations/hi.json'),
};

export const loadRootFile: FileLoader = () => require('./roots.json');
export const loadTopicFile: FileLoader = () => require('./topics.json');
