import credits from './credits.json';
import prompts from './prompts.json';
import CAT from './study-order/CAT.json';
import GMAT from './study-order/GMAT.json';
import GRE from './study-order/GRE.json';
import IELTS from './study-order/IELTS.json';
import SAT from './study-order/SAT.json';
import TOEFL from './study-order/TOEFL.json';
import a from './words/a.json';
import b from './words/b.json';
import c from './words/c.json';
import d from './words/d.json';
import e from './words/e.json';
import f from './words/f.json';
import g from './words/g.json';
import h from './words/h.json';
import i from './words/i.json';
import j from './words/j.json';
import k from './words/k.json';
import l from './words/l.json';
import m from './words/m.json';
import n from './words/n.json';
import o from './words/o.json';
import p from './words/p.json';
import q from './words/q.json';
import r from './words/r.json';
import s from './words/s.json';
import t from './words/t.json';
import u from './words/u.json';
import v from './words/v.json';
import w from './words/w.json';
import x from './words/x.json';
import y from './words/y.json';
import z from './words/z.json';

// prettier-ignore
const wordFiles: unknown[][] = [a, b, c, d, e, f, g, h, i, j, k, l, m, n, o, p, q, r, s, t, u, v, w, x, y, z];

/** Every entry, sorted by ID. */
export const words = wordFiles.flat();
export const studyOrders = { GRE, TOEFL, IELTS, SAT, GMAT, CAT };
export { credits, prompts };
