import { z } from 'zod';

export const purchase = z.never();
