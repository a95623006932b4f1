import { z } from 'zod';

/** Normalizes to lower case, so that one UUID has one spelling. */
export const uuidSchema = z.guid().toLowerCase();
