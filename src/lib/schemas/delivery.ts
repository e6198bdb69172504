import * as z from 'zod/v3';
import { instantSchema } from './common';

/** Records that one notification went to one user. The document id is a hash of both. */
export const deliverySchema = z.object({ expiresAt: instantSchema });
